import {memo} from 'react';
import {View} from 'react-native';
import {icons, IconTile, Text} from '../../components';
import {auditStrings as strings} from '../../constants/strings/audit';
import {tw} from '../../constants/theme';
import {describeAuditChange} from '../../domain/audit';
import {formatTime} from '../../domain/dates';

const TILES = {
  payment_voided: {icon: icons.voided, tone: 'danger'},
  agreement_cancelled: {icon: icons.voided, tone: 'danger'},
  collector_changed: {icon: icons.collect, tone: 'indigo'},
  customer_edited: {icon: icons.edit, tone: 'info'},
  product_edited: {icon: icons.product, tone: 'info'},
  role_changed: {icon: icons.user, tone: 'indigo'},
  status_changed: {icon: icons.lock, tone: 'indigo'},
  user_signed_out: {icon: icons.signOut, tone: 'indigo'},
  reset_code_issued: {icon: icons.key, tone: 'indigo'},
  firm_edited: {icon: icons.firm, tone: 'info'},
  review_resolved: {icon: icons.review, tone: 'warning'},
  handover_confirmed: {icon: icons.cash, tone: 'success'},
  agreements_imported: {icon: icons.upload, tone: 'neutral'},
  data_exported: {icon: icons.download, tone: 'neutral'},
};

export const AuditRow = memo(function AuditRow({entry}) {
  const changes = entry.changes
    .map(describeAuditChange)
    .filter(change => change.text);

  return (
    <View accessible style={tw`flex-row gap-3 px-4 py-3`}>
      <IconTile {...TILES[entry.action]} />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="rowTitle">{strings.actions[entry.action]}</Text>
        {Boolean(entry.subjectName) && (
          <Text variant="label">{entry.subjectName}</Text>
        )}
        {changes.map(({label, text}) => (
          <Text key={label} variant="secondary">
            {`${label}: `}
            <Text variant="inherit" color="heading">
              {text}
            </Text>
          </Text>
        ))}
        <Text variant="caption" style={tw`mt-1`}>
          {strings.byline(entry.actorName, formatTime(entry.createdAt))}
        </Text>
      </View>
    </View>
  );
});
