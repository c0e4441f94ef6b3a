import type { Account } from '@rumfa/contract';

const sellerId = '11111111-1111-4111-8111-111111111111';
const createdAt = '2027-01-04T09:00:00.000Z';

export const account = {
  seller: {
    id: sellerId,
    authId: '+2348050000001',
    phone: '+2348050000001',
    email: null,
    createdAt,
  },
  store: {
    id: '22222222-2222-4222-8222-222222222222',
    sellerId,
    createdAt,
    name: 'Test Stall',
    handle: 'test-stall',
    url: 'http://localhost/s/test-stall',
    category: 'fashion',
    city: 'Kano',
    logoUrl: null,
    assistantEnabled: true,
    openingHours: null,
    deliveryAreas: [],
    pickupAddress: null,
    completedOrders: 0,
    closedNotice: null,
    bankCode: '058',
    bankName: 'Guaranty Trust Bank',
    accountNumber: '0123456789',
    accountName: 'TEST STALL',
    payoutRecipientCode: null,
    payoutsPausedUntil: null,
    feeBasisPoints: 400,
    metaLinked: false,
    googleProfileStatus: 'none',
    paused: false,
    suspended: false,
    deletionRequestedAt: null,
  },
} satisfies Account;
