import { randomUUID } from 'node:crypto';
import { createMemoryStorage } from '../../../dev/fakes/storage';
import { createClient, type Client, type SyncedRecord } from '../src';
import type { FakeApi } from './fakeApi';
import { createDocument } from './records';

const runningClients: Client[] = [];

afterEach(() => Promise.all(runningClients.splice(0).map((client) => client.stop())));

/** A device whose storage outlives its client. */
export class TestDevice {
  readonly values = new Map<string, string>();
  readonly secureValues = new Map<string, string>();
  readonly storage = createMemoryStorage(this.values);
  client: Client;

  constructor(private readonly api: FakeApi) {
    this.client = this.createClient();
  }

  get writes() {
    return this.client.session.account.queue.writes;
  }

  get status() {
    return this.client.session.state.getState().status;
  }

  async restart(): Promise<void> {
    await this.client.stop();
    this.client = this.createClient();
    await this.client.start();
    await this.client.refresh();
  }

  /** Starts another client on the same storage, as a second browser tab does. */
  async startSecondClient(): Promise<Client> {
    const client = this.createClient();
    await client.start();
    await client.refresh();
    return client;
  }

  async signIn(userId: string): Promise<void> {
    await this.client.auth.signIn({ email: `${userId}@example.com`, password: 'correct horse' });
    await this.client.refresh();
  }

  flush(): Promise<void> {
    return this.client.session.account.synchronizer.flush();
  }

  /** Saves the document with a new number, from the version that the device shows, and tries to send it. */
  async saveDocument(id: string, number: string): Promise<void> {
    await this.client.saveRecord(
      'document',
      { ...createDocument(id), ...this.findDocument(id), number },
      'Medical',
    );
    await this.flush();
  }

  findDocument(id: string): SyncedRecord<'document'> | undefined {
    return this.client.listRecords('document').find((document) => document.id === id);
  }

  private createClient(): Client {
    const client = createClient({
      apiUrl: 'https://api.example.com',
      adapter: this.api.adapter,
      storage: this.storage,
      secureStorage: createMemoryStorage(this.secureValues),
      createId: randomUUID,
    });
    runningClients.push(client);
    return client;
  }
}

export async function startDevice(api: FakeApi, userId = 'alex'): Promise<TestDevice> {
  const device = new TestDevice(api);
  await device.client.start();
  await device.signIn(userId);
  return device;
}
