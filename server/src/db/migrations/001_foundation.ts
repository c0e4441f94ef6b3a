export default `
-- Losing the counts in a crash is harmless, and not logging them is faster.
create unlogged table rate_windows (
  key text primary key,
  uses integer not null,
  ends_at timestamptz not null
);

-- The socket relay keeps events here that are too large for a notification.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
`;
