import { MAX_EVIDENCE_PHOTOS } from '@rumfa/contract';
import { useMemo, type ReactElement } from 'react';
import { z } from 'zod';
import { useAppDispatch, useOnline } from '../../../shared/redux/hooks';
import { uploadPhoto } from '../../../shared/services/photoService';
import { Button } from '../Button';
import { PhotosField } from '../form/ChoiceFields';
import { FormProblem } from '../form/FormProblem';
import { TextField } from '../form/TextField';
import { useSchemaForm } from '../form/useSchemaForm';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { UnsavedGuard } from '../UnsavedGuard';
import { OfflineNotice } from './OfflineNotice';

interface StatementSheetProps {
  visible: boolean;
  title: string;
  intro: string;
  /** Of the text box. */
  label: string;
  wordsSchema: z.ZodString;
  /** What was sent before, to add to. */
  earlier?: { words: string; photos: string[] };
  /** Where the photos are uploaded. */
  evidenceRoute: string;
  sendLabel: string;
  /** The sheet closes once this resolves, and shows why if it rejects. */
  onSend(words: string, photoUrls: string[]): Promise<unknown>;
  onClose(): void;
}

/** One side of a dispute in words and photos. Keep it mounted: closing it keeps the draft. */
export function StatementSheet({
  visible,
  title,
  intro,
  label,
  wordsSchema,
  earlier = { words: '', photos: [] },
  evidenceRoute,
  sendLabel,
  onSend,
  onClose,
}: StatementSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const schema = useMemo(
    () => z.object({ words: wordsSchema, photos: z.array(z.string()) }),
    [wordsSchema],
  );
  const form = useSchemaForm(schema, earlier, async ({ words, photos }) => {
    const urls: string[] = [];
    for (const uri of photos) {
      urls.push(await dispatch(uploadPhoto(uri, evidenceRoute)));
      // On patchy data, a second try sends only the photos that are left.
      form.setValue('photos', [...urls, ...photos.slice(urls.length)]);
    }
    await onSend(words, urls);
    form.reset({ words, photos: urls });
    onClose();
  });

  return (
    <>
      <Sheet
        visible={visible}
        title={title}
        onClose={() => form.busy || onClose()}
        footer={
          <>
            <OfflineNotice />
            {online && <FormProblem form={form} />}
            <Button
              label={sendLabel}
              busy={form.busy}
              disabled={!online}
              onPress={form.submit}
            />
          </>
        }
      >
        <Text color="grey" typed>
          {intro}
        </Text>
        <TextField
          control={form.control}
          name="words"
          label={label}
          multiline
        />
        <PhotosField
          control={form.control}
          name="photos"
          max={MAX_EVIDENCE_PHOTOS}
          label="Photos (optional)"
          hint="Only the buyer, the seller and Rumfa staff see these"
        />
      </Sheet>
      <UnsavedGuard when={form.unsaved} />
    </>
  );
}
