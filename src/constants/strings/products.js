export const productStrings = {
  title: 'Products',
  add: 'Add product',
  newProduct: 'New product',
  editProduct: 'Edit product',
  searchPlaceholder: 'Product name',
  filters: {active: 'On sale', archived: 'Archived'},
  priceColumn: 'Cash price, GHS',
  markup: percent => `${percent}% markup`,
  noMarkup: 'No markup',
  empty: {
    active: {
      title: 'No products on sale.',
      message: 'Add what your firm sells, so that workers can record a sale.',
    },
    archived: {
      title: 'No archived products.',
      message: 'Archive a product when you stop selling it.',
    },
  },

  name: 'Product name',
  namePlaceholder: 'Brand, model or size',
  cashPrice: 'Cash price',
  defaultMarkup: 'Default markup',
  nameRequired: 'Enter the product’s name.',
  previewLabel: 'Hire purchase price with no deposit',
  previewMessage:
    'Markup applies to what is left after the deposit, and can be changed on each sale.',
  editMessage:
    'Changes apply to new sales. Running agreements keep their terms.',
  save: 'Save product',
  saved: 'Product saved',
  archive: 'Archive product',
  confirmArchive: 'Archive',
  archiveTitle: 'Archive this product?',
  archiveMessage: name =>
    `${name} will no longer be offered in new sales. Running agreements continue, and you can restore it later.`,
  archived: 'Product archived',
  archivedNotice: 'This product is archived and is not offered in new sales.',
  restore: 'Restore product',
  restored: 'Product restored',
};
