import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {Button, icons} from '../../components';
import {routes} from '../../constants/routes';
import {commonStrings} from '../../constants/strings/common';
import {importStrings as strings} from '../../constants/strings/import';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';
import {OnlineButton} from '../shared/OnlineButton';

const FILE_ERROR_CODES = ['too_large', 'unreadable_file'];

export const ImportActions = observer(function ImportActions() {
  const navigation = useNavigation();
  const {imports, documents} = useStores().office;
  const {stage, file, result, error} = imports;
  const picking = useSubmit(() => imports.pickFile(), {showsToast: true});
  const template = useSubmit(() => documents.shareImportTemplate(), {
    showsToast: true,
  });
  const canImport =
    stage === 'checked' && result.errorCount === 0 && result.createdCount > 0;
  const canCheckAgain =
    stage === 'idle' && error && !FILE_ERROR_CODES.includes(error.code);

  if (stage === 'imported') {
    return (
      <Button
        label={strings.seeAgreements}
        onPress={() =>
          navigation.replace(routes.AgreementList, {filter: 'open'})
        }
      />
    );
  }
  return (
    <>
      {canImport && (
        <OnlineButton
          label={strings.confirm(result.createdCount)}
          onPress={() => imports.importFile()}
        />
      )}
      {canCheckAgain && (
        <OnlineButton
          label={commonStrings.tryAgain}
          onPress={() => imports.checkFile()}
        />
      )}
      <OnlineButton
        variant={canImport || canCheckAgain ? 'secondary' : 'primary'}
        label={file ? strings.chooseAnotherFile : strings.chooseFile}
        onPress={picking.submit}
      />
      {!canImport && !canCheckAgain && (
        <OnlineButton
          variant="secondary"
          icon={icons.download}
          label={strings.template}
          isLoading={template.isSubmitting}
          onPress={template.submit}
        />
      )}
    </>
  );
});
