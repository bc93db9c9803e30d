import {commonStrings} from '../../constants/strings/common';
import {icons} from '../icons';
import {EmptyState} from './EmptyState';

export function NoResults({query, onClear, style}) {
  const label = query ? commonStrings.showAll : commonStrings.clearFilters;

  return (
    <EmptyState
      icon={icons.noResults}
      title={commonStrings.noResultsTitle}
      message={commonStrings.noResultsMessage(query)}
      actions={onClear && [{label, variant: 'secondary', onPress: onClear}]}
      style={style}
    />
  );
}
