import {Button, ConfirmSheet, icons, showToast} from '../../components';
import {productStrings as strings} from '../../constants/strings/products';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStores} from '../../hooks/useStores';
import {useSubmit} from '../../hooks/useSubmit';

/** Archives a product after a confirmation, or restores an archived one at once. */
export function ArchiveButton({product, onChanged}) {
  const {products} = useStores();
  const sheet = useDisclosure();
  const toggle = useSubmit(
    async () => {
      sheet.close();
      await products.update(product.id, {archived: !product.archived});
      showToast(product.archived ? strings.restored : strings.archived);
      onChanged();
    },
    {showsToast: true},
  );

  if (product.archived) {
    return (
      <Button
        variant="secondary"
        size="small"
        icon={icons.refresh}
        label={strings.restore}
        onPress={toggle.submit}
      />
    );
  }
  return (
    <>
      <Button
        variant="dangerSecondary"
        size="small"
        icon={icons.archive}
        label={strings.archive}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={strings.archiveTitle}
        message={strings.archiveMessage(product.name)}
        confirmLabel={strings.confirmArchive}
        isDestructive
        onConfirm={toggle.submit}
      />
    </>
  );
}
