import type { TriageRequest } from '@dispatch/common/api/dispatch';
import type { IncidentDetail } from '@dispatch/common/api/incidents';
import { parseMobileNumber } from '@dispatch/common/domain/phone-number';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Shapes from 'lucide-react-native/icons/shapes';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';
import { useUser } from '../../app-context';
import { RADII } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useTheme } from '../../ui/use-theme';
import { ActionTile, type ActionTileProps } from './action-tile';
import type { IncidentProps } from './incident-props';

export type SheetName = 'type' | 'note' | 'message' | 'pin' | 'resolve' | 'falseAlarm';

const MAX_HEIGHT_FRACTION = 0.42;

export function hasMessageRecipient({
  reporter,
  contactPhone,
  linkedReports = [],
}: IncidentDetail): boolean {
  return Boolean(reporter ?? parseMobileNumber(contactPhone ?? '')) || linkedReports.length > 0;
}

interface MoreActionsProps extends IncidentProps {
  onOpenSheet: (name: SheetName) => void;
  onChangeTriage: (request: TriageRequest) => void;
}

/** A panel in the footer rather than a sheet: iOS cannot present a modal while it dismisses one. */
export function MoreActions({
  incident,
  onOpenSheet,
  onChangeTriage,
}: MoreActionsProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const tileStyle: ViewStyle = {
    flexBasis: useIsLargeText() ? '45%' : '30%',
    backgroundColor: useTheme().colors.background,
  };
  const { triage } = incident;
  const isHandling = triage?.handlerId === useUser()?.id;
  const { isUrgent = false, isHidden = false } = triage ?? {};
  const createSheetAction = (name: SheetName): Pick<ActionTileProps, 'label' | 'onPress'> => ({
    label: t(`dispatch.action.${name}`),
    onPress: () => onOpenSheet(name),
  });

  const actions: ActionTileProps[] = [
    {
      icon: isUrgent ? FlagOff : Flag,
      label: t(isUrgent ? 'dispatch.action.notUrgent' : 'dispatch.action.urgent'),
      onPress: () => onChangeTriage({ isUrgent: !isUrgent }),
    },
    { icon: Shapes, ...createSheetAction('type') },
    { icon: MapPin, ...createSheetAction('pin') },
    { icon: NotebookPen, ...createSheetAction('note') },
    ...(hasMessageRecipient(incident)
      ? [{ icon: MessageSquare, ...createSheetAction('message') }]
      : []),
    {
      icon: isHandling ? UserRoundMinus : UserRoundCheck,
      label: t(isHandling ? 'dispatch.action.stopHandling' : 'dispatch.action.handle'),
      onPress: () => onChangeTriage({ isHandling: !isHandling }),
    },
    {
      icon: isHidden ? Eye : EyeOff,
      label: t(isHidden ? 'dispatch.action.show' : 'dispatch.action.hide'),
      onPress: () => onChangeTriage({ isHidden: !isHidden }),
    },
    { icon: BellOff, color: 'danger', ...createSheetAction('falseAlarm') },
    { icon: CircleCheck, color: 'success', ...createSheetAction('resolve') },
  ];
  return (
    <ScrollView
      style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentContainerStyle={styles.grid}
    >
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} style={[styles.tile, tileStyle]} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { borderRadius: RADII.tile },
});
