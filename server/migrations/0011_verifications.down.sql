DROP TABLE outbox_messages, verifications;
