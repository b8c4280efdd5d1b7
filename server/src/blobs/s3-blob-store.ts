import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import { chunk } from 'es-toolkit/array';
import type { S3Settings } from '../settings';
import { StorageFullError, type BlobStore } from './blob-store';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 30_000;
const MAX_CONCURRENT_DELETIONS = 16;
const INSUFFICIENT_STORAGE_STATUS = 507;

function createS3Client(settings: S3Settings): S3Client {
  return new S3Client({
    // With any of these four unset, the SDK may fall back to a public host or to the cloud's metadata address.
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY_ID, secretAccessKey: settings.S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every compatible store accepts the optional checksums, and a sealed part authenticates itself.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });
}

function isStorageFull(error: unknown): boolean {
  if (!(error instanceof S3ServiceException)) return false;
  return error.$metadata.httpStatusCode === INSUFFICIENT_STORAGE_STATUS || error.name.endsWith('QuotaExceeded');
}

/** Stores each part as the object `<blobKey>/<partName>`, which is also the disk store's layout. */
export function createS3BlobStore(settings: S3Settings): BlobStore {
  const client = createS3Client(settings);
  const locatePart = (blobKey: string, partName: string): { Bucket: string; Key: string } => ({
    Bucket: settings.S3_BUCKET,
    Key: `${blobKey}/${partName}`,
  });

  async function listParts(blobKey: string): Promise<string[]> {
    const prefix = `${blobKey}/`;
    const partNames: string[] = [];
    for await (const page of paginateListObjectsV2({ client }, { Bucket: settings.S3_BUCKET, Prefix: prefix })) {
      partNames.push(...(page.Contents ?? []).flatMap(({ Key }) => Key?.slice(prefix.length) ?? []));
    }
    return partNames;
  }

  return {
    listParts,
    async writePart(blobKey, partName, content) {
      try {
        await client.send(new PutObjectCommand({ ...locatePart(blobKey, partName), Body: content }));
      } catch (error) {
        throw isStorageFull(error) ? new StorageFullError('S3 bucket is full', { cause: error }) : error;
      }
    },
    async readPart(blobKey, partName) {
      try {
        const { Body } = await client.send(new GetObjectCommand(locatePart(blobKey, partName)));
        return (await Body?.transformToByteArray()) ?? null;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    // DeleteObjects would take one request, but it requires one of those checksums.
    async deleteBlob(blobKey) {
      for (const partNames of chunk(await listParts(blobKey), MAX_CONCURRENT_DELETIONS)) {
        await Promise.all(partNames.map((name) => client.send(new DeleteObjectCommand(locatePart(blobKey, name)))));
      }
    },
  };
}
