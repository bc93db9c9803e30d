import {Avatar, Card, EmptyState, icons, ListRow, Text} from '../../components';
import {importStrings as strings} from '../../constants/strings/import';

export function ImportGuide() {
  return (
    <>
      <EmptyState
        icon={icons.upload}
        title={strings.introTitle}
        message={strings.introMessage}
      />
      <Card isList>
        {strings.steps.map((step, index) => (
          <ListRow
            key={step.title}
            {...step}
            leading={<Avatar label={String(index + 1)} tone="info" size={32} />}
          />
        ))}
      </Card>
      <Text variant="secondary" align="center">
        {strings.paperBook}
      </Text>
    </>
  );
}
