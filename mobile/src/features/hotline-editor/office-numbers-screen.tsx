import { type OfficeNumbers, officeNumbersSchema } from '@dispatch/common/api/hotlines';
import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useHotlineDirectory } from '../../queries/hotline-queries';
import { saveOfficeNumbers } from '../../services/api/hotline-endpoints';
import { HOTLINES_KEY } from '../../services/query-keys';
import { createFormResolver } from '../../ui/form-resolver';
import { QueryFallback } from '../../ui/query-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { ListSkeleton } from '../../ui/skeleton';
import { FormTextField } from '../../ui/text-field';
import { EditorScreen } from '../admin/editor-screen';

function OfficeNumbersForm({ numbers }: { numbers: OfficeNumbers }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<OfficeNumbers>({
    defaultValues: {
      dispatchNumber: formatPhoneNumber(numbers.dispatchNumber ?? ''),
      smsNumber: formatPhoneNumber(numbers.smsNumber ?? ''),
    },
    resolver: createFormResolver(officeNumbersSchema),
  });
  return (
    <EditorScreen
      title={t('hotlines.office.title')}
      form={form}
      resourceKeys={[HOTLINES_KEY]}
      savedMessage={t('hotlines.office.saved')}
      saveItem={saveOfficeNumbers}
    >
      <FormTextField
        control={form.control}
        name="dispatchNumber"
        label={t('hotlines.office.dispatchLabel')}
        hint={t('hotlines.office.dispatchHint')}
        invalidMessage={t('hotlines.editor.numberInvalid')}
        keyboardType="phone-pad"
      />
      <FormTextField
        control={form.control}
        name="smsNumber"
        label={t('hotlines.office.smsLabel')}
        hint={t('hotlines.office.smsHint')}
        invalidMessage={t('signIn.phoneInvalid')}
        keyboardType="phone-pad"
      />
    </EditorScreen>
  );
}

export function OfficeNumbersScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useHotlineDirectory();
  if (query.data) return <OfficeNumbersForm numbers={query.data} />;
  return (
    <Screen header={<ScreenHeader title={t('hotlines.office.title')} />}>
      <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
    </Screen>
  );
}
