import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {View} from 'react-native';
import {CardList, Screen, Text} from '../../components';
import {importStrings as strings} from '../../constants/strings/import';
import {tw} from '../../constants/theme';
import {useStores} from '../../hooks/useStores';
import {ImportActions} from './ImportActions';
import {ImportGuide} from './ImportGuide';
import {ImportStatus} from './ImportStatus';

function ProblemRow({problem}) {
  return (
    <View accessible style={tw`px-4 py-3 gap-0.5`}>
      <Text variant="rowTitle">
        {strings.problemLocation(problem.row, problem.column)}
      </Text>
      <Text variant="secondary">{problem.message}</Text>
    </View>
  );
}

export const ImportScreen = observer(function ImportScreen({navigation}) {
  const {imports} = useStores().office;
  const problems = imports.result?.errors ?? [];

  useEffect(() => () => imports.reset(), [imports]);

  return (
    <Screen
      title={strings.title}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={!imports.isBusy && <ImportActions />}>
      <CardList
        items={problems}
        keyExtractor={problem => problems.indexOf(problem)}
        renderItem={problem => <ProblemRow problem={problem} />}
        header={
          imports.file ? <ImportStatus imports={imports} /> : <ImportGuide />
        }
      />
    </Screen>
  );
});
