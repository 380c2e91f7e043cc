rules_version = '2';

// A client writes only documents whose ownerId is its own uid. Functions write everything else.
// A path without a match here is denied to every client.
service cloud.firestore {
  match /databases/{database}/documents {

    // Roles

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isListed(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    function getGroup(groupId) {
      return get(/databases/$(database)/documents/groups/$(groupId)).data;
    }

    function isMember(groupId) {
      return isListed(getGroup(groupId).userIds);
    }

    function isCaptain(groupId) {
      return isListed(getGroup(groupId).captainIds);
    }

    // event is an outing or a trip.
    function isParticipant(event) {
      return isCaptain(event.groupId) || (isListed(event.participantUserIds) && isMember(event.groupId));
    }

    // Field validation

    function isOwnWrite() {
      return isUser(request.resource.data.ownerId) && (resource == null || isUser(resource.data.ownerId));
    }

    function hasExactKeys(value, keys) {
      return value.keys().hasOnly(keys) && value.size() == keys.size();
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    // Five minutes ahead of the server, so that a wrong clock cannot make a value permanent.
    function getLatestAllowedTime() {
      return request.time.toMillis() + 300000;
    }

    // Written without helper calls: nine of these must fit in the limit of 1,000 expressions a request.
    function isValidHoleScore(score, latestTime) {
      return score == null || (
        score.size() == 5
        && score.isPickedUp is bool
        && (score.strokes == null
          || (score.strokes is int && score.strokes >= 1 && score.strokes <= 15 && !score.isPickedUp))
        && score.source in ['scan', 'manual', 'watch']
        && (score.cardId == null || score.cardId.matches('[A-Za-z0-9-]{1,128}'))
        && score.updatedAt is int && score.updatedAt >= 0 && score.updatedAt <= latestTime
      );
    }

    function isValidNine(scores) {
      let latestTime = getLatestAllowedTime();
      return scores is list && scores.size() == 9
        && isValidHoleScore(scores[0], latestTime) && isValidHoleScore(scores[1], latestTime)
        && isValidHoleScore(scores[2], latestTime) && isValidHoleScore(scores[3], latestTime)
        && isValidHoleScore(scores[4], latestTime) && isValidHoleScore(scores[5], latestTime)
        && isValidHoleScore(scores[6], latestTime) && isValidHoleScore(scores[7], latestTime)
        && isValidHoleScore(scores[8], latestTime);
    }

    function isValidChatMessage(message) {
      let author = get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
      return hasExactKeys(message, ['ownerId', 'authorName', 'text', 'kind', 'sentAt'])
        && message.kind == 'chat'
        && message.authorName == author.firstName + ' ' + author.lastName
        && isText(message.text, 500)
        && isIntegerInRange(message.sentAt, 0, getLatestAllowedTime());
    }

    // A user's own documents

    match /users/{userId} {
      allow get: if isUser(userId);

      match /handicaps/{handicapId} {
        allow read: if isUser(userId);
      }

      match /settings/preferences {
        function isValidSettings(settings) {
          let venmoUsername = settings.get('venmoUsername', null);
          let hiddenUserIds = settings.get('hiddenUserIds', []);
          return settings.keys().hasOnly(
              ['ownerId', 'isPersonalHandicapEnabled', 'venmoUsername', 'hasAnsweredVenmoPrompt', 'hiddenUserIds'])
            && settings.get('isPersonalHandicapEnabled', false) is bool
            && settings.get('hasAnsweredVenmoPrompt', false) is bool
            && (venmoUsername == null || venmoUsername.matches('[A-Za-z0-9_-]{1,30}'))
            && hiddenUserIds is list && hiddenUserIds.size() <= 1000;
        }

        allow get: if isUser(userId);
        allow create, update: if isUser(userId) && isOwnWrite() && isValidSettings(request.resource.data);
      }
    }

    // Groups

    match /groups/{groupId} {
      allow read: if isListed(resource.data.userIds);

      match /{collection}/{documentId} {
        allow read: if collection in ['members', 'courses', 'handicaps', 'results', 'seasons', 'ladders']
          && isMember(groupId);
      }

      match /ladders/{ladderId}/challenges/{challengeId} {
        allow read: if isMember(groupId);
      }

      match /claims/{claimId} {
        allow read: if isCaptain(groupId);
      }
    }

    // Outings

    match /outings/{outingId} {
      function getOuting() {
        return get(/databases/$(database)/documents/outings/$(outingId)).data;
      }

      function getEntryFoursome(entryId) {
        return get(/databases/$(database)/documents/outings/$(outingId)/entries/$(entryId)).data.foursome;
      }

      function canScoreFoursome(foursome) {
        let outing = getOuting();
        return outing.status == 'open'
          && (outing.foursomeByUserId.get(request.auth.uid, 0) == foursome || isCaptain(outing.groupId));
      }

      // A get of a missing outing is allowed so that the app can tell a deleted outing from a forbidden one.
      allow get: if request.auth != null && resource == null;
      allow read: if isListed(resource.data.participantUserIds) || isMember(resource.data.groupId);

      match /{collection}/{documentId} {
        allow read: if collection in ['entries', 'scores', 'junkEvents', 'wolfPicks', 'cards']
          && isMember(getOuting().groupId);
      }

      match /scores/{scoreId} {
        function isValidScoreDocument(score) {
          return score.size() == 5
            && score.holeRange in ['front', 'back']
            && scoreId == score.ownerId + '_' + score.entryId + '_' + score.holeRange
            && score.syncedAt == request.time
            && isValidNine(score.holeScores);
        }

        allow create, update: if isOwnWrite()
          && isValidScoreDocument(request.resource.data)
          && canScoreFoursome(getEntryFoursome(request.resource.data.entryId));
      }

      match /junkEvents/{eventId} {
        // A foursome has one greenie and one snake a hole; each player can have a sandie and a barkie.
        function isValidJunkEvent(event) {
          let subject = event.type in ['greenie', 'snake'] ? string(event.foursome) : event.entryId;
          return hasExactKeys(event, ['ownerId', 'type', 'hole', 'foursome', 'entryId', 'isRetracted', 'updatedAt'])
            && event.type in ['greenie', 'sandie', 'barkie', 'snake']
            && isIntegerInRange(event.hole, 1, 18)
            && event.foursome is int && event.foursome == getEntryFoursome(event.entryId)
            && event.isRetracted is bool
            && isIntegerInRange(event.updatedAt, 0, getLatestAllowedTime())
            && eventId == [event.ownerId, event.type, string(event.hole), subject].join('_');
        }

        allow create, update: if isOwnWrite()
          && isValidJunkEvent(request.resource.data)
          && canScoreFoursome(request.resource.data.foursome);
      }

      match /wolfPicks/{pickId} {
        function isValidPick(pick, foursome) {
          return hasExactKeys(pick, ['wolfEntryId', 'partnerEntryId', 'isBlind'])
            && getEntryFoursome(pick.wolfEntryId) == foursome
            && pick.isBlind is bool
            && (pick.partnerEntryId == null || (
              !pick.isBlind
              && pick.partnerEntryId != pick.wolfEntryId
              && getEntryFoursome(pick.partnerEntryId) == foursome));
        }

        function isValidWolfPick(wolfPick) {
          return hasExactKeys(wolfPick, ['ownerId', 'foursome', 'hole', 'pick', 'updatedAt'])
            && isIntegerInRange(wolfPick.foursome, 1, 288)
            && isIntegerInRange(wolfPick.hole, 1, 18)
            && (wolfPick.pick == null || isValidPick(wolfPick.pick, wolfPick.foursome))
            && isIntegerInRange(wolfPick.updatedAt, 0, getLatestAllowedTime())
            && pickId == [wolfPick.ownerId, string(wolfPick.foursome), string(wolfPick.hole)].join('_');
        }

        allow create, update: if isOwnWrite()
          && isValidWolfPick(request.resource.data)
          && canScoreFoursome(request.resource.data.foursome);
      }

      match /alertPreferences/{userId} {
        allow get: if isUser(userId);
        allow create, update: if isUser(userId)
          && isOwnWrite()
          && hasExactKeys(request.resource.data, ['ownerId', 'isEnabled'])
          && request.resource.data.isEnabled is bool
          && isMember(getOuting().groupId);
      }
    }

    // Trips

    match /trips/{tripId} {
      allow get: if request.auth != null && resource == null;
      allow read: if isListed(resource.data.participantUserIds) || isMember(resource.data.groupId);
    }

    // The thread and the money of an outing or a trip

    match /{eventCollection}/{eventId} {
      function getEvent() {
        return get(/databases/$(database)/documents/$(eventCollection)/$(eventId)).data;
      }

      function isEventParticipant() {
        return eventCollection in ['outings', 'trips'] && isParticipant(getEvent());
      }

      match /{collection}/{documentId} {
        allow read: if collection in ['messages', 'ledger', 'payments'] && isEventParticipant();
      }

      // Deletion goes through a function, which also clears the message's report and notice.
      // That function accepts only ids of this pattern.
      match /messages/{messageId} {
        allow create: if isOwnWrite()
          && messageId.matches('[A-Za-z0-9-]{1,128}')
          && isValidChatMessage(request.resource.data)
          && isEventParticipant();
      }

      match /messageReports/{reportId} {
        allow read: if eventCollection in ['outings', 'trips'] && isCaptain(getEvent().groupId);
      }
    }
  }
}
