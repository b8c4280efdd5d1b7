import { replaceKeys } from '@forum/core/features/devices/operations';
import { handOverOffice } from '@forum/core/features/membership/commands';
import { leaveForum, removeMember } from '@forum/core/features/membership/operations';
import { issueVouch, redeemVouch } from '@forum/core/features/recovery/key-operations';
import { changePassword } from '@forum/core/features/recovery/password-operations';
import { forums } from '@forum/core/sync/system-tables';
import { expect } from 'vitest';
import { getSyncClient } from '../../../dev/headless-forum';
import { createOfflineNetwork, createTestForum, createTestUser, openTestClient } from '../../support/forum';
import type { TestServer } from '../../support/server';
import { copyIdentities } from './database-reader';
import {
  dropNextResponse,
  getPhase,
  NEW_PASSWORD,
  queueSharedText,
  signInWithEmailCode,
  waitForPhase,
} from './members';

/** A forum driven through real clients, with a record of who may read which text. */
export class Simulation {
  /** The active members. The first is the Moderator. */
  members = [];
  formerMembers = [];
  /** Texts that every active member must end up reading. */
  expectedTexts: string[] = [];
  /** Texts that were still queued on a device when it lost access. */
  abandonedTexts: string[] = [];
  /** Keys that lost access and have not rejoined, each with the number of shared rows stored at that moment. */
  exclusions = [];
  publicKeys = new Set<string>();
  forumId = '';
  private nextNumber = 0;

  constructor(private readonly server: TestServer) {}

  async start() {
    this.members = await createTestForum(this.server, ['Ann', 'Ben', 'Cleo']);
    this.forumId = this.members[0].sync.forumId;
    for (const member of this.members) await this.adoptDevice(member, member);
  }

  async stop() {
    await Promise.all([...this.members, ...this.formerMembers].map(({ client }) => client.close()));
  }

  /** Does not wait for the server, so that the write races with the next step. */
  async writeText(member, crashes: boolean) {
    const text = `Text ${this.nextNumber++}`;
    await queueSharedText(member, text);
    this.expectedTexts.push(text);
    member.unconfirmedTexts.push(text);
    if (crashes) await this.restartDevice(member, member.isOffline);
  }

  async writeTextOffline(member, crashes: boolean) {
    await this.connectDevice(member);
    await this.restartDevice(member, true);
    await this.writeText(member, crashes);
  }

  async addMember(_member, crashes: boolean) {
    const [moderator] = this.members;
    await this.connectDevice(moderator);
    const joiner = this.formerMembers.shift() ?? (await createTestUser(this.server, `Member ${this.nextNumber++}`));
    const invite = await moderator.client.issueInvite();
    await this.runRequest(joiner, crashes && '/redemption', () => joiner.client.joinForum(invite));
    await this.adoptDevice(joiner, joiner);
    this.members.push(joiner);
    const [{ publicKey }] = await copyIdentities(joiner);
    this.exclusions = this.exclusions.filter(({ identities }) => identities[0].publicKey !== publicKey);
  }

  async removeMember(member, crashes: boolean) {
    const [moderator] = this.members;
    if (member === moderator) return;
    await this.connectDevice(moderator);
    await this.excludeKeys(member, () =>
      this.runRequest(moderator, crashes && '/removal', () => removeMember(moderator.client.session, member.memberId)),
    );
    await this.retireMember(member);
  }

  async leaveForum(member) {
    if (member === this.members[0]) return;
    await this.connectDevice(member);
    await this.excludeKeys(member, () => leaveForum(member.client.session));
    await this.retireMember(member);
  }

  async handOverOffice(member) {
    const [moderator] = this.members;
    if (member === moderator) return;
    await this.connectDevice(moderator);
    await getSyncClient(moderator.client).execute(handOverOffice, { id: member.memberId });
    this.members = [member, ...this.members.filter((other) => other !== member)];
  }

  async recoverWithVouch(member, crashes: boolean) {
    const voucher = this.members.find((other) => other !== member);
    if (!voucher) return;
    await this.connectDevice(voucher);
    const device = await signInWithEmailCode(this.server, { email: member.email, password: this.createPassword() });
    const { code } = await issueVouch(voucher.client.session, member.memberId);
    await this.excludeKeys(member, () =>
      this.runRequest(device, crashes && '/redemption', () => redeemVouch(device.client.session, { ...device, code })),
    );
    await member.client.close();
    await this.adoptDevice(member, device);
  }

  async changePassword(member, crashes: boolean) {
    const form = await this.preparePasswordChange(member);
    await this.runRequest(member, crashes && '/password', () => changePassword(member.client.session, form));
  }

  async reportStolenDevice(member, crashes: boolean) {
    const form = await this.preparePasswordChange(member);
    await this.excludeKeys(member, () =>
      this.runRequest(member, crashes && '/keys', () => replaceKeys(member.client.session, form)),
    );
    await this.adoptDevice(member, member);
  }

  /** Brings the device online, and waits for its outbox and for any key rotation that is due. */
  async connectDevice(member) {
    if (member.isOffline) await this.restartDevice(member, false);
    const sync = getSyncClient(member.client);
    do await sync.waitUntilSynced();
    while (sync.getLoadedRows(forums)[0].keyRotationRequired);
    member.unconfirmedTexts = [];
  }

  private createPassword() {
    return `${NEW_PASSWORD}-${this.nextNumber++}`;
  }

  private async preparePasswordChange(member) {
    await this.connectDevice(member);
    const form = { currentPassword: member.password, password: this.createPassword() };
    member.password = form.password;
    return form;
  }

  private async adoptDevice(member, { client, platform, password }) {
    Object.assign(member, { client, platform, password, memberId: getSyncClient(client).memberId, isOffline: false });
    await this.connectDevice(member);
    for (const { publicKey } of await copyIdentities(member)) this.publicKeys.add(publicKey);
  }

  private async restartDevice(device, isOffline: boolean) {
    await device.client.close();
    const network = isOffline ? createOfflineNetwork(this.server) : device.platform.network;
    Object.assign(device, { isOffline, client: await openTestClient(this.server, { ...device.platform, network }) });
  }

  /** With `crashUrlSuffix`, the app crashes after the server has applied that request and before the response. */
  private async runRequest(device, crashUrlSuffix: string | false, sendRequest: () => Promise<void>) {
    if (!crashUrlSuffix) return sendRequest();
    dropNextResponse(device, crashUrlSuffix);
    await expect(sendRequest()).rejects.toThrow('Needs connection');
    await this.restartDevice(device, false);
    await device.client.renewSession();
    if (getPhase(device) === 'needs-unlock') await device.client.unlockWithPassword(device);
  }

  private async excludeKeys(member, endAccess: () => Promise<void>) {
    const identities = await copyIdentities(member);
    await endAccess();
    const query = 'select from exercise_templates where forum_id = $1';
    const { rowCount } = await this.server.db.pool.query(query, [this.forumId]);
    this.exclusions.push({ identities, rowCount });
    this.abandonedTexts.push(...member.unconfirmedTexts);
    this.expectedTexts = this.expectedTexts.filter((text) => !member.unconfirmedTexts.includes(text));
  }

  private async retireMember(member) {
    this.members = this.members.filter((other) => other !== member);
    this.formerMembers.push(member);
    if (member.isOffline) await this.restartDevice(member, false);
    await waitForPhase(member, 'no-forum');
  }
}
