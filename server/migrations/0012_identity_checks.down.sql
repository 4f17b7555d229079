DROP TABLE identity_photos, identity_checks;
