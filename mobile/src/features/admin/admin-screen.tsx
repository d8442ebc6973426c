import Ambulance from 'lucide-react-native/icons/ambulance';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Headset from 'lucide-react-native/icons/headset';
import IdCard from 'lucide-react-native/icons/id-card';
import Phone from 'lucide-react-native/icons/phone';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import UserSearch from 'lucide-react-native/icons/user-search';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReviewQueue } from '../../queries/review-queries';
import { Badge } from '../../ui/badge';
import { CardList, Section } from '../../ui/card';
import { LinkRow } from '../../ui/link-row';
import { Screen } from '../../ui/screen';
import { LargeHeader } from '../../ui/screen-header';
import { TabletColumns } from '../../ui/tablet-columns';
import { NotificationBell } from '../notifications/notification-bell';

export function AdminScreen(): ReactNode {
  const { t } = useTranslation();
  const reviewCount = useReviewQueue().data?.totalCount;
  return (
    <Screen
      isWide
      header={<LargeHeader title={t('admin.title')} trailing={<NotificationBell />} />}
    >
      <TabletColumns>
        <Section title={t('admin.people')}>
          <CardList>
            <LinkRow
              icon={IdCard}
              tone="progress"
              title={t('admin.review.title')}
              subtitle={t('admin.review.subtitle')}
              trailing={
                reviewCount ? <Badge label={String(reviewCount)} tone="warning" /> : undefined
              }
              href="/verifications"
            />
            <LinkRow
              icon={UserSearch}
              tone="success"
              title={t('admin.search.title')}
              subtitle={t('admin.search.subtitle')}
              href="/citizens"
            />
            <LinkRow
              icon={Users}
              tone="disaster"
              title={t('admin.staff.title')}
              subtitle={t('admin.staff.subtitle')}
              href="/staff"
            />
          </CardList>
        </Section>
        <Section title={t('fleet.section')}>
          <CardList>
            <LinkRow
              icon={Ambulance}
              tone="progress"
              title={t('fleet.title')}
              subtitle={t('fleet.subtitle')}
              href="/fleet"
            />
            <LinkRow
              icon={Warehouse}
              tone="rescue"
              title={t('fleet.stations')}
              subtitle={t('fleet.stationsSubtitle')}
              href="/stations"
            />
            <LinkRow
              icon={CircleMinus}
              tone="danger"
              title={t('roadClosures.title')}
              subtitle={t('roadClosures.subtitle')}
              href="/road-closures"
            />
          </CardList>
        </Section>
      </TabletColumns>
      <TabletColumns>
        <Section title={t('admin.office')}>
          <CardList>
            <LinkRow
              icon={Phone}
              tone="success"
              title={t('hotlines.title')}
              subtitle={t('hotlines.editor.subtitle')}
              href="/managed-hotlines"
            />
            <LinkRow
              icon={Headset}
              tone="progress"
              title={t('hotlines.office.title')}
              subtitle={t('hotlines.office.subtitle')}
              href="/office-numbers"
            />
            <LinkRow
              icon={ScrollText}
              title={t('audit.title')}
              subtitle={t('audit.subtitle')}
              href="/audit-log"
            />
          </CardList>
        </Section>
        <Section title={t('settings.account')}>
          <CardList>
            <LinkRow
              icon={Settings}
              title={t('settings.title')}
              subtitle={t('admin.settingsSubtitle')}
              href="/settings"
            />
          </CardList>
        </Section>
      </TabletColumns>
    </Screen>
  );
}
