import { REPORT_TYPES, type ReportType } from '@dispatch/common/domain/incident-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { INCIDENT_APPEARANCES } from '../incident/incident-appearance';
import { HomeCard } from './home-card';

const MAX_TWO_COLUMN_FONT_SCALE = 1.05;

export function ReportTiles({ onSelect }: { onSelect: (type: ReportType) => void }): ReactNode {
  const { t } = useTranslation();
  const flexBasis = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '45%';
  return (
    <Row gap={8} isWrapping>
      {REPORT_TYPES.map((type) => (
        <View key={type} style={{ flexBasis, flexGrow: 1 }}>
          <HomeCard
            icon={INCIDENT_APPEARANCES[type].icon}
            tone={INCIDENT_APPEARANCES[type].tone}
            title={t(`incident.type.${type}`)}
            onPress={() => onSelect(type)}
          />
        </View>
      ))}
    </Row>
  );
}
