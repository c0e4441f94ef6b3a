import {
  freshMemory,
  indexCatalogue,
  replyTo,
} from '../../server/src/features/assistant';

/** A store's assistant. Each call is a new chat, and gives its last reply. */
export function assistantFor({ items, ...fields }: any) {
  const store = {
    name: 'Test Stall',
    city: 'Kano',
    url: 'https://rumfa.example/s/test-stall',
    openingHours: null,
    pickupAddress: null,
    deliveryAreas: [],
    ...fields,
  };
  const catalogue = indexCatalogue(
    items
      .filter((item: any) => item.active !== false)
      .map(({ options = [], ...item }: any) => ({
        id: item.name,
        type: item.stock === null ? 'service' : 'product',
        description: '',
        photos: [],
        optionLabel: null,
        daysToMake: null,
        options: options.map((option: any) => ({ id: option.name, ...option })),
        ...item,
      })),
  );
  return (turns: string[], viewedItemId?: string) => {
    let memory = freshMemory();
    const replies = turns.map(message => {
      const reply = replyTo({
        store,
        catalogue,
        memory,
        message,
        viewedItemId,
      });
      memory = JSON.parse(JSON.stringify(reply.memory));
      return reply;
    });
    return replies.at(-1)!;
  };
}
