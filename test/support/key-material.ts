import { randomUUID } from 'node:crypto';
import { createFirstEpoch, createMemberKeyMaterial, createNextEpoch, type NextEpoch } from '@forum/core/keys/epochs';
import type { ForumKey } from '@forum/core/keys/forum-key';
import { EMPTY_TRUST, extendTrust, getForumKey, type ForumTrust, type KeyHolder } from '@forum/core/keys/forum-trust';
import type { KeyRows } from '@forum/core/keys/key-rows';
import { generateKeyring } from '@forum/core/keys/keyring';
import { createValueCipher, type ValueCipher } from '@forum/core/keys/value-cipher';
import { nodeCrypto } from '../../dev/node-platform';

/** A forum's key rows without a server, so that a test can store whatever an altered server might send. */
export class KeyMaterial {
  readonly forumId = randomUUID();
  readonly loggedMessages: string[] = [];
  rows: KeyRows = { rosters: [], copies: [], cards: [], activeMemberIds: [] };

  async createHolder(memberId: string = randomUUID()): Promise<KeyHolder> {
    return { crypto: nodeCrypto, keyring: await generateKeyring(nodeCrypto), forumId: this.forumId, memberId };
  }

  async addFounder(): Promise<KeyHolder> {
    const founder = await this.createHolder();
    const { sealedRoster, sealedKey } = await createFirstEpoch(founder);
    this.storeEpoch({ epoch: 1, sealedRoster, copies: [{ memberId: founder.memberId, sealedKey }] });
    return founder;
  }

  async addMember(inviter: KeyHolder): Promise<KeyHolder> {
    const joiner = await this.createHolder();
    await this.storeCard(joiner, await this.getCurrentKey(inviter));
    return joiner;
  }

  async storeCard(holder: KeyHolder, forumKey: ForumKey, vouchedBy?: string): Promise<void> {
    const keyMaterial = await createMemberKeyMaterial(holder, forumKey, vouchedBy);
    const row = { memberId: holder.memberId, epoch: forumKey.epoch, ...keyMaterial };
    this.rows = { ...this.rows, cards: [...this.rows.cards, row], copies: [...this.rows.copies, row] };
  }

  /** The first of `copies` is the sender's. */
  storeEpoch({ epoch, sealedRoster, copies }: NextEpoch): void {
    this.rows = {
      ...this.rows,
      rosters: [...this.rows.rosters, { epoch, createdBy: copies[0]?.memberId ?? '', sealedRoster }],
      copies: [...this.rows.copies, ...copies.map((copy) => ({ ...copy, epoch }))],
    };
  }

  async rotateKey(sender: KeyHolder, recipients: KeyHolder[]): Promise<void> {
    const memberIds = recipients.map(({ memberId }) => memberId);
    this.storeEpoch(await createNextEpoch(sender, await this.verifyRows(sender), memberIds));
  }

  verifyRows(holder: KeyHolder, pinned = EMPTY_TRUST): Promise<ForumTrust> {
    return extendTrust(holder, pinned, this.rows, (message) => this.loggedMessages.push(message));
  }

  async getCurrentKey(holder: KeyHolder): Promise<ForumKey> {
    const trust = await this.verifyRows(holder);
    return getForumKey(trust, this.forumId, trust.epoch);
  }

  async createCipher(holder: KeyHolder): Promise<ValueCipher> {
    return createValueCipher(holder, await this.verifyRows(holder));
  }
}

export async function createKeyMaterial(): Promise<{ forum: KeyMaterial } & Record<'ann' | 'ben' | 'cy', KeyHolder>> {
  const forum = new KeyMaterial();
  const ann = await forum.addFounder();
  return { forum, ann, ben: await forum.addMember(ann), cy: await forum.addMember(ann) };
}
