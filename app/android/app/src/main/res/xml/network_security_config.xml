<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false"/>
  <!-- Ricoh THETA and Insta360 cameras, on their own Wi-Fi. -->
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">192.168.1.1</domain>
    <domain includeSubdomains="false">192.168.42.1</domain>
  </domain-config>
</network-security-config>
