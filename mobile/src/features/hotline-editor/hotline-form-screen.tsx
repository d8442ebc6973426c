import { MAX_NAME_LENGTH } from '@dispatch/common/api/fields';
import {
  HOTLINE_CATEGORIES,
  type HotlineRequest,
  hotlineRequestSchema,
} from '@dispatch/common/api/hotlines';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import { useHotlineDirectory } from '../../queries/hotline-queries';
import { deleteHotline, saveHotline } from '../../services/api/hotline-endpoints';
import { HOTLINES_KEY } from '../../services/query-keys';
import { Chip } from '../../ui/chip';
import { createFormResolver } from '../../ui/form-resolver';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { EditorScreen } from '../admin/editor-screen';

function CategoryField({ control }: { control: Control<HotlineRequest> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'category' });
  return (
    <Column gap={4}>
      <Text variant="secondaryStrong">{t('hotlines.editor.category')}</Text>
      <Row isWrapping style={{ columnGap: 8 }}>
        {HOTLINE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`hotlines.category.${category}`)}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Row>
    </Column>
  );
}

/** Opened from the list, so the directory is loaded. Without an `id` it adds a hotline. */
export function HotlineFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const params = useLocalSearchParams<{ id?: string }>();
  const { data: directory } = useHotlineDirectory();
  const [hotline] = useState(() => directory?.items.find((item) => item.id === params.id));
  const [id] = useState(() => hotline?.id ?? device.createId());
  const form = useForm<HotlineRequest>({
    defaultValues: {
      category: hotline?.category ?? 'rescue',
      label: hotline?.label ?? '',
      number: formatPhoneNumber(hotline?.number ?? ''),
    },
    resolver: createFormResolver(hotlineRequestSchema),
  });
  return (
    <EditorScreen
      title={t(hotline ? 'hotlines.editor.edit' : 'hotlines.editor.add')}
      form={form}
      resourceKeys={[HOTLINES_KEY]}
      savedMessage={t('hotlines.editor.saved')}
      saveItem={(api, request) => saveHotline(api, { ...request, id })}
      removal={
        hotline && {
          label: t('hotlines.editor.delete'),
          title: t('hotlines.editor.deleteTitle', { label: hotline.label }),
          message: t('hotlines.editor.deleteMessage'),
          removedMessage: t('hotlines.editor.deleted'),
          removeItem: (api) => deleteHotline(api, id),
        }
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('hotlines.editor.label')}
        invalidMessage={t('hotlines.editor.labelInvalid', { limit: MAX_NAME_LENGTH })}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <FormTextField
        control={form.control}
        name="number"
        label={t('hotlines.editor.number')}
        hint={t('hotlines.editor.numberHint')}
        invalidMessage={t('hotlines.editor.numberInvalid')}
        keyboardType="phone-pad"
      />
      <CategoryField control={form.control} />
    </EditorScreen>
  );
}
