<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Lists the same files as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="root" path="colorblocks.db" />
    <include domain="root" path="colorblocks.db-journal" />
    <include domain="root" path="colorblocks.db-wal" />
    <include domain="file" path="mmkv" />
</full-backup-content>
