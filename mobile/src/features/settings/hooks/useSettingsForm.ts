import {zodResolver} from '@hookform/resolvers/zod';
import {mailroomSettingsSchema, staleDaysSchema} from '@postnook/domain/organisations/mailroomSettings';
import {z} from 'zod';
import {useMembership} from '@app/hooks/contexts';
import {useLiveForm} from '@app/hooks/useLiveForm';

const formSchema = mailroomSettingsSchema.extend({staleDays: z.string().transform(Number).pipe(staleDaysSchema)});

/** The settings that all of the organisation's mailrooms share. */
export function useSettingsForm() {
  const {name, staleDays, timeZone, photoRetentionDays, hasPackageNumbers} = useMembership().organisation;
  return useLiveForm({
    resolver: zodResolver(formSchema),
    values: {name, staleDays: String(staleDays), timeZone, photoRetentionDays, hasPackageNumbers},
    mode: 'onTouched',
  });
}
