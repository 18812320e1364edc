rules_version = '2';

// No rule allows a write: Cloud Functions make them all, and enforce who owns what.
service cloud.firestore {
  match /databases/{database}/documents {
    function isPlayerOf(room) {
      return request.auth != null && request.auth.uid in room.data.playerIds;
    }

    match /rooms/{roomId} {
      function playsHere() {
        return isPlayerOf(get(/databases/$(database)/documents/rooms/$(roomId)));
      }

      // No `list`, so nobody can search for a code.
      allow get: if isPlayerOf(resource);

      match /players/{playerId} {
        // The app reads its own seat to test the link, and this spares that a billed look-up.
        function isOwnSeat() {
          return request.auth != null && request.auth.uid == playerId && !resource.data.removed;
        }

        allow get: if isOwnSeat() || playsHere();
        allow list: if playsHere();
      }

      match /transactions/{entryId} {
        allow read: if playsHere();
      }
    }
  }
}
