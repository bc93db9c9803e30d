import {useState} from 'react';
import {Button, Columns, SectionHeader} from '../../components';
import {agreementListStrings as strings} from '../../constants/strings/agreementList';
import {commonStrings} from '../../constants/strings/common';
import {OnlineButton} from '../shared/OnlineButton';
import {ReassignSheet} from './ReassignSheet';

/** onChange receives the new set of ids, or null to leave selection mode. */
export function SelectionFooter({listedIds, selectedIds, onChange}) {
  const [idsToReassign, setIdsToReassign] = useState(null);
  const chosenIds = listedIds.filter(id => selectedIds.has(id));
  const hasAll = chosenIds.length === listedIds.length;

  return (
    <>
      <SectionHeader
        title={strings.selected(chosenIds.length)}
        actionLabel={hasAll ? strings.selectNone : strings.selectAll}
        onAction={() => onChange(new Set(hasAll ? [] : listedIds))}
      />
      <Columns>
        <Button
          variant="secondary"
          label={commonStrings.cancel}
          onPress={() => onChange(null)}
        />
        <OnlineButton
          label={strings.reassign}
          isDisabled={chosenIds.length === 0}
          onPress={() => setIdsToReassign(chosenIds)}
        />
      </Columns>
      {idsToReassign && (
        <ReassignSheet
          agreementIds={idsToReassign}
          onDone={() => onChange(null)}
          onClose={() => setIdsToReassign(null)}
        />
      )}
    </>
  );
}
