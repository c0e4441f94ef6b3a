import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_QUEUE, type Queue, type Uploads } from '../../catalogue/queue';

interface EditQueueState {
  /** Always what the phone's storage holds. */
  queue: Queue;
  /** Remembered because an open form may still hold a sent photo's old URI. */
  uploads: Uploads;
}

const initialState: EditQueueState = {
  queue: EMPTY_QUEUE,
  uploads: {},
};

export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState,
  reducers: {
    queueReplaced(state, { payload }: PayloadAction<Queue>) {
      state.queue = payload;
    },
    photoUploaded(
      { uploads },
      { payload }: PayloadAction<{ uri: string; url: string }>,
    ) {
      uploads[payload.uri] = payload.url;
    },
  },
  selectors: {
    selectQueue: ({ queue }) => queue,
    selectUploads: ({ uploads }) => uploads,
    selectEdits: ({ queue }) => queue.edits,
    selectAnswers: ({ queue }) => queue.answers,
    selectRefusals: ({ queue }) => queue.refusals,
    selectRefusal: ({ queue }, itemId: string | undefined) =>
      queue.refusals.find(refusal => refusal.itemId === itemId),
    selectUnsentCount: ({ queue }) =>
      queue.edits.length + queue.refusals.length,
  },
});

export const { photoUploaded, queueReplaced } = editQueueSlice.actions;
export const {
  selectAnswers,
  selectEdits,
  selectQueue,
  selectRefusal,
  selectRefusals,
  selectUnsentCount,
  selectUploads,
} = editQueueSlice.selectors;
