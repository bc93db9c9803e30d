import {requeueLostRecords} from './lostRecords';
import {RETAINED_STATE} from '../storage/layout';
import {LocalDatabase} from '../storage/LocalDatabase';
import {
  getCachedPhotoDirectory,
  getUnsentPhotoDirectory,
} from '../storage/photoPaths';

/**
 * Deletes a signed-out user's firm data and keeps their unsent items. It can be interrupted and repeated.
 * @param {object} services
 * @param {string} userId
 * @param {{shouldKeepUnsentPhotos: boolean}} options
 */
export async function eraseCachedData(
  services,
  userId,
  {shouldKeepUnsentPhotos},
) {
  const database = await LocalDatabase.open(services, userId);
  if (database.state.hasStaleRecords) {
    await requeueLostRecords(database, services);
  }
  const keys = await database.store.listKeys();
  await database.store.removeValues(
    keys.filter(key => !(key in RETAINED_STATE)),
  );
  await services.files.deletePath(getCachedPhotoDirectory(userId));
  await services.files.deleteTemporaryFiles();
  if (!shouldKeepUnsentPhotos) {
    await services.files.deletePath(getUnsentPhotoDirectory(userId));
    await database.store.removeValues(['photoQueue']);
  }
}
