import { sql, type Kysely } from 'kysely';
import { createForumTable } from '../src/db/forum-table';

export async function up(db: Kysely<unknown>): Promise<void> {
  await createForumTable(
    db,
    'albums',
    `name text not null,
     created_by uuid not null,
     foreign key (forum_id, created_by) references members`,
  );

  await createForumTable(
    db,
    'media_items',
    `purpose text not null check (purpose in ('vault', 'chat', 'receipt')),
     uploader_id uuid not null,
     recipient_id uuid check (recipient_id is null or purpose = 'chat'),
     created_at timestamptz not null,
     kind text not null check (kind in ('photo', 'video', 'generated_video')),
     generation_status text not null check (generation_status in ('none', 'pending', 'ready', 'failed')),
     mime_type text not null,
     byte_count integer not null check (byte_count >= 0),
     width integer not null check (width > 0),
     height integer not null check (height > 0),
     duration_ms integer check (duration_ms >= 0),
     album_id uuid check (album_id is null or purpose = 'vault'),
     file_key text not null,
     check ((kind = 'generated_video') = (generation_status <> 'none')),
     check ((kind = 'photo') = (mime_type like 'image/%')),
     foreign key (forum_id, uploader_id) references members,
     foreign key (forum_id, recipient_id) references members,
     foreign key (forum_id, album_id) references albums`,
    { isPaged: true },
  );

  await createForumTable(
    db,
    'media_tags',
    `media_id uuid not null,
     name text not null,
     foreign key (forum_id, media_id) references media_items on delete cascade`,
  );

  // A blobs row has no foreign key: it outlives its media row and its forum until its file is erased.
  await sql`
    create index on media_items (forum_id, album_id) where album_id is not null;
    create index on media_tags (forum_id, media_id);

    create table blobs (
      forum_id uuid not null,
      id uuid not null,
      uploader_id uuid not null,
      kind text not null check (kind in ('photo', 'video')),
      byte_count integer not null check (byte_count > 0),
      state text not null check (state in ('uploading', 'complete', 'attached', 'deleted')),
      expires_at timestamptz check ((expires_at is null) = (state in ('attached', 'deleted'))),
      primary key (forum_id, id)
    );
    create index on blobs (state, expires_at) where state <> 'attached';

    create function attach_blob() returns trigger language plpgsql as $$
    begin
      update blobs set state = 'attached', expires_at = null
      where (forum_id, id, uploader_id, byte_count) = (new.forum_id, new.id, new.uploader_id, new.byte_count)
        and (kind = 'photo') = (new.kind = 'photo') and state = 'complete';
      if not found then
        raise foreign_key_violation using message = 'media_items row has no matching complete blob';
      end if;
      return null;
    end $$;

    create function mark_blob_deleted() returns trigger language plpgsql as $$
    begin
      update blobs set state = 'deleted', expires_at = null where (forum_id, id) = (old.forum_id, old.id);
      return null;
    end $$;

    create function mark_forum_blobs_deleted() returns trigger language plpgsql as $$
    begin
      update blobs set state = 'deleted', expires_at = null where forum_id = old.forum_id;
      return null;
    end $$;

    create trigger mark_forum_blobs_deleted after delete on forum_versions
      for each row execute function mark_forum_blobs_deleted();
    create trigger attach_uploaded_blob after insert on media_items
      for each row when (new.generation_status in ('none', 'ready')) execute function attach_blob();
    create trigger attach_generated_blob after update on media_items
      for each row when (new.generation_status = 'ready' and old.generation_status <> 'ready')
      execute function attach_blob();
    create trigger mark_blob_deleted after delete on media_items
      for each row execute function mark_blob_deleted()`.execute(db);
}
