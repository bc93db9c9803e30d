import {observable, runInAction} from 'mobx';
import {downloadPhoto, uploadPhoto} from '../services/api/photos';
import {
  getCachedPhotoDirectory,
  getUnsentPhotoDirectory,
} from '../services/storage/photoPaths';
import {runStorageOperation} from '../services/storage/storageErrors';

const PERMANENT_REFUSAL_STATUSES = [400, 413];

/** Customer photos. They have a queue of their own, so that an upload never delays a payment. */
export class PhotoStore {
  #account;
  #files;
  #urisByCustomerId = observable.map();
  #upload = null;

  constructor(account) {
    this.#account = account;
    this.#files = account.services.files;
  }

  get pendingCount() {
    return this.#getQueue().length;
  }

  getUri(customer) {
    return this.#urisByCustomerId.get(customer.id) ?? null;
  }

  async attach(customerId, temporaryUri) {
    const {database, services, sync} = this.#account;
    const photo = {customerId, photoId: services.createUuid()};
    const path = this.#getUnsentPath(photo);
    await runStorageOperation(() => this.#files.copyFile(temporaryUri, path));
    await database.commit(({photoQueue}) => ({
      photoQueue: [...photoQueue, photo],
    }));
    await this.#showFile(customerId, path);
    sync.requestRound();
  }

  /** Never rejects: without its photo, a customer shows initials. */
  async load({id: customerId, photoId}) {
    const unsentPhoto = this.#findLatestUnsent(customerId);
    try {
      if (unsentPhoto) {
        await this.#showFile(customerId, this.#getUnsentPath(unsentPhoto));
      } else if (photoId) {
        const path = await this.#cachePhoto({customerId, photoId});
        await this.#showFile(customerId, path);
      }
    } catch {
      // The next load tries again.
    }
  }

  /** Never rejects: the end of the next sync round resumes a failed upload. */
  uploadQueuedPhotos() {
    this.#upload ??= this.#uploadWhileIdle()
      .catch(() => {})
      .finally(() => {
        this.#upload = null;
      });
    return this.#upload;
  }

  async #uploadWhileIdle() {
    const {database, outbox, sync} = this.#account;
    // A photo waits for its customer. That of a discarded customer gets a 404 and leaves the queue.
    const isCustomerUnsent = ({customerId}) =>
      outbox.items.some(
        item => item.recordId === customerId && item.op === 'create',
      );
    const findNextPhoto = () =>
      this.#getQueue().find(photo => !isCustomerUnsent(photo));
    while (sync.hasHistory && outbox.pendingCount === 0 && findNextPhoto()) {
      const photo = findNextPhoto();
      await this.#sendPhoto(photo);
      await database.commit(({photoQueue}) => ({
        photoQueue: photoQueue.filter(other => other !== photo),
      }));
      await this.#files.deletePath(this.#getUnsentPath(photo));
    }
  }

  async #sendPhoto(photo) {
    const uri = await this.#files.getUri(this.#getUnsentPath(photo));
    if (!uri) {
      return;
    }
    try {
      const bytes = await this.#files.readBytes(this.#getUnsentPath(photo));
      await uploadPhoto(this.#account.client, photo, bytes);
    } catch (error) {
      const isOrphan =
        error.status === 404 &&
        !this.#account.customers.getById(photo.customerId);
      if (!isOrphan && !PERMANENT_REFUSAL_STATUSES.includes(error.status)) {
        throw error;
      }
    }
    await this.#files.copyFile(uri, this.#getCachedPath(photo));
    if (this.#findLatestUnsent(photo.customerId) === photo) {
      await this.#showFile(photo.customerId, this.#getCachedPath(photo));
    }
  }

  async #cachePhoto(photo) {
    const path = this.#getCachedPath(photo);
    if (!(await this.#files.getUri(path))) {
      const bytes = await downloadPhoto(this.#account.client, photo);
      await this.#files.writeBytes(path, bytes);
    }
    return path;
  }

  async #showFile(customerId, path) {
    const uri = await this.#files.getUri(path);
    runInAction(() => this.#urisByCustomerId.set(customerId, uri));
  }

  #findLatestUnsent(customerId) {
    return this.#getQueue().findLast(photo => photo.customerId === customerId);
  }

  #getQueue() {
    return this.#account.database.state.photoQueue;
  }

  #getUnsentPath({photoId}) {
    return `${getUnsentPhotoDirectory(this.#account.userId)}/${photoId}.jpg`;
  }

  #getCachedPath({photoId}) {
    return `${getCachedPhotoDirectory(this.#account.userId)}/${photoId}.jpg`;
  }
}
