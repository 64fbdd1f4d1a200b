import {zodResolver} from '@hookform/resolvers/zod';
import {itemDetailsSchema, type ItemDetails} from '@postnook/domain/intake/callables';
import type {Item} from '@postnook/domain/items/item';
import {isLowConfidence} from '@postnook/domain/labels/labelFields';
import {z} from 'zod';
import {useLiveForm} from '@app/hooks/useLiveForm';

const itemFormSchema = itemDetailsSchema.extend({recipientId: z.string().nullable(), saveAlias: z.boolean()});

export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormValues = z.output<typeof itemFormSchema>;
export type ItemFormItem = ItemDetails & Pick<Item, 'recipientId' | 'fieldConfidence'>;

/** The form of an item. When the live item changes, the fields that the user has not touched follow it. */
export function useItemForm(item: ItemFormItem) {
  const form = useLiveForm<ItemFormInput, ItemFormValues>({
    resolver: zodResolver(itemFormSchema),
    values: itemFormSchema.parse({...item, saveAlias: false}),
  });
  const {dirtyFields, isDirty} = form.formState;

  /** The details that the user changed, and the highlighted ones, which saving confirms. */
  function getEnteredDetails(values: ItemFormValues): Partial<ItemDetails> {
    const confidenceByName: Partial<Record<string, number>> = item.fieldConfidence;
    const names = itemDetailsSchema
      .keyof()
      .options.filter(name => dirtyFields[name] || isLowConfidence(confidenceByName[name]));
    return Object.fromEntries(names.map(name => [name, values[name]]));
  }

  return {form, isDirty, getEnteredDetails};
}
