import { NATIONAL_EMERGENCY_NUMBER } from '@dispatch/common/domain/phone-number';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, SOS_COLORS } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useTheme } from '../../ui/use-theme';
import { useCallNumber } from './use-call-number';

export function NationalEmergencyCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const callNumber = useCallNumber();
  const label = t('hotlines.nationalEmergency');
  return (
    <Touchable
      aria-label={t('hotlines.call', { label, number: NATIONAL_EMERGENCY_NUMBER })}
      onPress={() => callNumber(NATIONAL_EMERGENCY_NUMBER)}
      style={styles.card}
    >
      <Column flex={1}>
        <Text color="white">{label}</Text>
        <Text variant="display" color="white">
          {NATIONAL_EMERGENCY_NUMBER}
        </Text>
      </Column>
      <Column
        align="center"
        justify="center"
        style={[styles.icon, { backgroundColor: colors.white }]}
      >
        <Phone color={SOS_COLORS.base} size={26} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 18,
    borderRadius: RADII.card,
    backgroundColor: SOS_COLORS.base,
  },
  icon: { width: 60, height: 60, borderRadius: RADII.pill },
});
