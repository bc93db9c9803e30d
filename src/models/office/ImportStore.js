import {action, makeObservable, observable, observableRef} from 'mobx';
import {MAX_IMPORT_BYTES} from '../../constants/limits';
import {importAgreements} from '../../services/api/imports';

const INITIAL_STATE = {
  stage: 'idle',
  file: null,
  result: null,
  error: null,
  uploadFraction: 0,
};

/** One spreadsheet's way from the picker, through a dry run, to the import. */
export class ImportStore {
  /** @type {'idle' | 'checking' | 'checked' | 'importing' | 'imported'} */
  stage;
  file;
  result;
  error;
  uploadFraction;

  constructor(context) {
    this.context = context;
    Object.assign(this, INITIAL_STATE);
    makeObservable(this, {
      stage: observable,
      file: observableRef,
      result: observableRef,
      error: observableRef,
      uploadFraction: observable,
      setState: action,
    });
  }

  get isBusy() {
    return this.stage === 'checking' || this.stage === 'importing';
  }

  /** Rejects only when the picker fails; the server's refusal is kept in `error`. */
  async pickFile() {
    const file = await this.context.services.documents.pickSpreadsheet();
    if (!file) {
      return;
    }
    this.setState({...INITIAL_STATE, file});
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      this.setState({error: {code: 'too_large'}});
      return;
    }
    await this.checkFile();
  }

  async checkFile() {
    const result = await this.uploadFile('checking');
    this.setState(result ? {stage: 'checked', result} : {stage: 'idle'});
  }

  /** Safe to repeat: the server skips the rows that it already has. */
  async importFile() {
    if (this.stage !== 'checked') {
      return;
    }
    const result = await this.uploadFile('importing');
    if (!result || result.errorCount > 0) {
      this.setState({stage: 'checked', result: result ?? this.result});
      return;
    }
    await this.context.sync.syncNow();
    this.setState({stage: 'imported', result});
  }

  /** An upload in progress continues, so that its result can still be seen. */
  reset() {
    if (!this.isBusy) {
      this.setState(INITIAL_STATE);
    }
  }

  async uploadFile(stage) {
    this.setState({stage, error: null, uploadFraction: 0});
    try {
      return await importAgreements(this.context.client, this.file.formPart, {
        isDryRun: stage === 'checking',
        onUploadProgress: uploadFraction => this.setState({uploadFraction}),
      });
    } catch (error) {
      this.setState({error});
      return null;
    }
  }

  setState(state) {
    Object.assign(this, state);
  }
}
