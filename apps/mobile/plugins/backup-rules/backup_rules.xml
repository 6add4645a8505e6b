<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. SecureStore's preferences are omitted: their key never leaves the device. -->
<full-backup-content>
  <include domain="database" path="." />
</full-backup-content>
