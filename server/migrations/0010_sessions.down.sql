DROP TABLE confirmations, known_devices, sessions;
