rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    function getOwnStaffUser() {
      return get(/databases/$(database)/documents/staffUsers/$(request.auth.uid)).data;
    }

    // A revoked token stays valid for up to an hour, so the staff document decides access and role.
    function isMemberOf(orgId) {
      return request.auth != null
        && request.auth.token.orgId == orgId
        && getOwnStaffUser().orgId == orgId
        && getOwnStaffUser().active == true
        && request.auth.token.auth_time * 1000 >= getOwnStaffUser().get('sessionsValidFrom', 0);
    }

    function isAdminOf(orgId) {
      return isMemberOf(orgId) && getOwnStaffUser().role == 'admin';
    }

    // A member's read of a missing document returns nothing instead of failing.
    function canGet() {
      return resource == null ? isMemberOf(request.auth.token.orgId) : isMemberOf(resource.data.orgId);
    }

    // `alertsReadAt` stays a safe JavaScript integer: a larger one would stop an admin's staff list from parsing.
    function changesOnlyValidPreferences() {
      let updated = request.resource.data;
      return updated.diff(resource.data).affectedKeys().hasOnly(['biometricEnabled', 'displayName', 'alertsReadAt'])
        && updated.biometricEnabled is bool
        && updated.alertsReadAt is int
        && updated.alertsReadAt >= 0
        && updated.alertsReadAt <= 9007199254740991
        && updated.displayName is string
        && updated.displayName.trim().size() > 0
        && updated.displayName.size() <= 120
        && updated.displayName.matches('\\P{Cc}*');
    }

    // The organisation's shared records, which only the server writes.
    match /{collection}/{id} {
      function isSharedCollection() {
        return collection in ['organisations', 'recipients', 'items', 'itemEvents', 'batches', 'pickupProofs', 'actionRequests', 'outbox', 'expectedPickups', 'shelfChecks'];
      }

      allow get: if isSharedCollection() && canGet();
      allow list: if isSharedCollection() && isMemberOf(resource.data.orgId);
    }

    match /media/{key} {
      allow get: if canGet();
    }

    match /staffAlerts/{id} {
      allow read: if isMemberOf(resource.data.orgId) && resource.data.staffId == request.auth.uid;
    }

    match /staffUsers/{uid} {
      allow get: if isMemberOf(resource.data.orgId) && request.auth.uid == uid;
      allow read: if isAdminOf(resource.data.orgId);
      allow get: if resource == null && isAdminOf(request.auth.token.orgId);
      allow update: if isMemberOf(resource.data.orgId) && request.auth.uid == uid && changesOnlyValidPreferences();
    }

    // Two version numbers, which tell an outdated app to update even when it can no longer sign in.
    match /deployment/dataVersion {
      allow get: if true;
    }

    // Everything else is denied, including codes, locks, spent tokens, rate limits and support requests.
  }
}
