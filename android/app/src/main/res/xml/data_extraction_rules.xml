<?xml version="1.0" encoding="utf-8"?>
<!--
    Android 12 and later. Only the database and the settings are included: the daily backups would exceed the
    25 MB quota, above which the system backs up nothing.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="root" path="colorblocks.db" />
        <include domain="root" path="colorblocks.db-journal" />
        <include domain="root" path="colorblocks.db-wal" />
        <include domain="file" path="mmkv" />
    </cloud-backup>
    <device-transfer>
        <include domain="root" path="colorblocks.db" />
        <include domain="root" path="colorblocks.db-journal" />
        <include domain="root" path="colorblocks.db-wal" />
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
