import { AUDIT_SCOPES, type AuditEntry, type AuditScope } from '@dispatch/common/api/audit';
import { ROLES } from '@dispatch/common/api/users';
import { CREW_STATUSES, INCIDENT_STATUSES } from '@dispatch/common/domain/incident-status';
import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDateFormat } from '../../i18n/use-date-format';
import { useAuditLog } from '../../queries/audit-queries';
import { CardSegment } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { MessageState } from '../../ui/message-state';
import { QueryFallback, StaleDataBanner } from '../../ui/query-state';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/tokens';
import { useRefresh } from '../../ui/use-refresh';
import { getAuditAppearance } from './audit-appearance';

/** The value that an entry's action set, where it has one. */
function formatNewValue(t: TFunction, { details }: AuditEntry): string | undefined {
  const crewStatus = CREW_STATUSES.find((status) => status === details.status);
  if (crewStatus) return t(`incident.assignmentStatus.${crewStatus}`);
  const incidentStatus = INCIDENT_STATUSES.find((status) => status === details.status);
  if (incidentStatus) return t(`incident.progress.${incidentStatus}`);
  if (details.decision)
    return t(details.decision === 'verified' ? 'audit.approved' : 'audit.rejected');
  if ('isOnDuty' in details) return t(details.isOnDuty ? 'audit.onDuty' : 'audit.offDuty');
  const role = ROLES.find((candidate) => candidate === details.role);
  return role && t(`audit.role.${role}`);
}

function AuditRow({ entry }: { entry: AuditEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const subject = [entry.subjectName, formatNewValue(t, entry)].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={<IconTile {...getAuditAppearance(entry.action)} size={40} />}
      title={t(`audit.action.${entry.action}`)}
    >
      {subject !== '' && (
        <Text variant="secondary" color="text">
          {subject}
        </Text>
      )}
      <Text variant="secondary">
        {`${entry.actorName ?? t('audit.noActor')} · ${formatDateTime(entry.createdAt)}`}
      </Text>
    </ListRow>
  );
}

function AuditList({ scope }: { scope: AuditScope }): ReactNode {
  const { t } = useTranslation();
  const query = useAuditLog(scope);
  const refresh = useRefresh(query.refetch);
  const insets = useSafeAreaInsets();
  const entries = query.data;
  if (!entries) return <QueryFallback query={query} />;
  if (entries.length === 0)
    return (
      <MessageState
        icon={ScrollText}
        title={t('audit.emptyTitle')}
        message={t('audit.emptyMessage')}
      />
    );
  return (
    <>
      <StaleDataBanner query={query} />
      <FlashList
        {...refresh}
        data={entries}
        keyExtractor={(entry) => entry.id}
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_MARGIN }}
        onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
        renderItem={({ item, index }) => (
          <CardSegment accessible isFirst={index === 0} isLast={index === entries.length - 1}>
            <AuditRow entry={item} />
          </CardSegment>
        )}
      />
    </>
  );
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<AuditScope>('all');
  return (
    <ListScreen title={t('audit.title')}>
      <SegmentedControl
        options={AUDIT_SCOPES.map((value) => ({ value, label: t(`audit.scope.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      <AuditList key={scope} scope={scope} />
    </ListScreen>
  );
}
