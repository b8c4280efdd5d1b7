import type { MediaFile } from '@forum/core/features/media/tables';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SealedImage } from '@/features/media/sealed-image';
import type { Upload } from '@/features/media/upload-queue';
import { UploadRow } from '@/features/media/upload-row';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Row } from '@/ui/layout';

interface ReceiptFieldProps {
  photo: MediaFile | null | undefined;
  upload: Upload | undefined;
  onPick: () => unknown;
  onRemove: () => void;
}

export function ReceiptField({ photo, upload, onPick, onRemove }: ReceiptFieldProps): ReactElement {
  return (
    <Field label="Receipt" detail="Optional">
      {upload && <UploadRow upload={upload} />}
      {!upload && !photo && <Button variant="secondary" label="Add a photo" icon={ImagePlus} onPress={onPick} />}
      {photo && (
        <Row gap="lg">
          <SealedImage file={photo} label="Receipt photo" radius="control" style={styles.thumbnail} />
          <Button variant="text" label="Remove photo" onPress={onRemove} />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72 } });
