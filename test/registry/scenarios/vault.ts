import { downloadContent } from '@forum/core/features/media/download';
import { createMediaUpload } from '@forum/core/features/media/upload';
import {
  addTags,
  createAlbum,
  deleteAlbum,
  deleteVaultItems,
  moveVaultItems,
  removeTags,
  renameAlbum,
} from '@forum/core/features/vault/commands';
import { addTestVaultItem, createTestPhoto } from '../../support/media';
import { markText, type Scenario } from '../support/scenario';

export const scenario: Scenario = {
  textlessColumns: ['media_items.fileKey'],
  async run({ members: [moderator, member] }) {
    const { sync } = member;
    const photo = createTestPhoto(markText('A photo'), markText('A thumbnail'));
    const [albumId, deletedAlbumId] = [sync.generateId(), sync.generateId()];
    await sync.execute(createAlbum, { id: albumId, name: markText('Retreat') });
    await sync.execute(renameAlbum, { id: albumId, name: markText('Autumn retreat') });
    await sync.execute(createAlbum, { id: deletedAlbumId, name: markText('Dinners') });
    await sync.execute(deleteAlbum, { id: deletedAlbumId });

    const item = await addTestVaultItem(member, photo);
    const deletedItem = await addTestVaultItem(member, photo);
    const tags = ['lake', 'hike'].map((name) => ({ id: sync.generateId(), mediaId: item.id, name: markText(name) }));
    await sync.execute(moveVaultItems, { ids: [item.id], albumId });
    await sync.execute(addTags, { tags });
    await sync.execute(removeTags, { ids: [tags[0].id] });
    await sync.execute(deleteVaultItems, { ids: [deletedItem.id] });
    await downloadContent(moderator.client.session, item);

    const cancelledUpload = createMediaUpload(member.client.session, photo);
    await cancelledUpload.sendParts();
    await cancelledUpload.discardParts();
  },
};
