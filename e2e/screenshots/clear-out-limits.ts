import {MAX_SELECTED_ITEM_COUNT} from '@postnook/domain/items/callables';
import {range} from 'es-toolkit';
import pMap from 'p-map';
import {press, waitForText} from '../support/actions';
import type {Scenario} from '../support/scenario';

const captureClearOutLimits: Scenario = async ({createMailroom, openApp, capture}) => {
  const states = [
    {name: 'clear-out-empty', inboundCount: 0, title: 'Nothing to clear out'},
    {name: 'clear-out-too-many', inboundCount: MAX_SELECTED_ITEM_COUNT + 1, title: 'More than 2,000 packages'},
  ];
  for (const {name, inboundCount, title} of states) {
    const mailroom = await createMailroom();
    await mailroom.addItem({direction: 'outbound'});
    await pMap(range(inboundCount), () => mailroom.addItem({}), {concurrency: 20});
    const page = await openApp(mailroom.staff);
    await press(page, 'Packages', 'tab');
    await press(page, 'Clear out');
    await waitForText(page, title);
    await capture(page, name);
  }
};

export default captureClearOutLimits;
