import {observer} from 'mobx-react-lite';
import {ActivityIndicator, View} from 'react-native';
import {
  Card,
  icons,
  IconTile,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  SectionHeader,
  SuccessMark,
  Text,
} from '../../components';
import {importStrings as strings} from '../../constants/strings/import';
import {colors, tw} from '../../constants/theme';
import {getErrorMessage} from '../../hooks/getErrorMessage';
import {ImportTotals} from './ImportTotals';

// The server words its refusal of a file for the Admin, naming the cause.
function describeError(error) {
  if (error.code === 'unreadable_file' || error.field === 'file') {
    return error.message;
  }
  return error.code === 'too_large' ? strings.tooLarge : getErrorMessage(error);
}

function Progress({stage, uploadFraction}) {
  const label =
    uploadFraction < 1
      ? strings.uploading(Math.round(uploadFraction * 100))
      : strings.stages[stage];

  return (
    <Card>
      <Row isSpread>
        <Text variant="rowTitle">{label}</Text>
        <ActivityIndicator aria-hidden color={colors.brand} />
      </Row>
      <ProgressBar value={uploadFraction} max={1} accessibilityLabel={label} />
      <Text variant="secondary">{strings.keepOpen}</Text>
    </Card>
  );
}

function DryRunResult({result}) {
  const {errorCount, errors, createdCount} = result;

  if (errorCount > 0) {
    return (
      <>
        <Notice tone="danger" message={strings.problems(errorCount)} />
        <SectionHeader
          title={strings.problemsTitle}
          detail={
            errorCount > errors.length &&
            strings.firstProblems(errors.length, errorCount)
          }
        />
      </>
    );
  }
  return (
    <>
      {createdCount > 0 ? (
        <Notice tone="success" message={strings.ready} />
      ) : (
        <Notice message={strings.nothingNew} />
      )}
      <ImportTotals result={result} />
    </>
  );
}

export const ImportStatus = observer(function ImportStatus({imports}) {
  const {stage, file, result, error, uploadFraction} = imports;

  if (stage === 'imported') {
    return (
      <>
        <View style={tw`items-center gap-3 py-4`}>
          <SuccessMark />
          <Text variant="figure" role="heading">
            {strings.imported(result.createdCount)}
          </Text>
        </View>
        <ImportTotals result={result} />
      </>
    );
  }
  return (
    <>
      <Card isList>
        <ListRow
          leading={<IconTile icon={icons.document} tone="success" />}
          title={file.name}
          subtitle={
            file.sizeBytes > 0 &&
            strings.fileSize(Math.ceil(file.sizeBytes / 1000))
          }
        />
      </Card>
      {error && <Notice tone="danger" message={describeError(error)} />}
      {imports.isBusy && (
        <Progress stage={stage} uploadFraction={uploadFraction} />
      )}
      {stage === 'checked' && !error && <DryRunResult result={result} />}
    </>
  );
});
