rules_version = '2';

// Whatever is not allowed here is the server's alone. The fields mirror the schemas in src/types.
// Text limits are twice those of src/types/limits.ts, since an emoji counts as two here.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null
        && request.auth.uid == uid
        && request.auth.token.get('email_verified', false) == true;
    }

    function isText(value, limit) {
      return value is string && value.size() <= limit;
    }

    function isList(value, limit) {
      return value is list && value.size() <= limit;
    }

    // Rules cannot loop, so a list's texts are measured together.
    function isTextList(value, entries, limit) {
      return isList(value, entries) && value.join('').size() <= entries * limit;
    }

    function isInstant(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isTheme(value) {
      return value in ['classic', 'modern', 'compact'];
    }

    function isSectionList(value) {
      return isList(value, 11) && value.hasOnly(['contact', 'summary', 'experience', 'education', 'skills',
        'motivation', 'certificates', 'languages', 'projects', 'links', 'interests']);
    }

    function lacks(data, field) {
      return data.get(field, null) == null;
    }

    function optionalText(data, field, limit) {
      return lacks(data, field) || isText(data[field], limit);
    }

    function optionalInstant(data, field) {
      return lacks(data, field) || isInstant(data[field]);
    }

    function optionalMatch(data, field, pattern) {
      return lacks(data, field) || data[field].matches(pattern);
    }

    function hasPeriod(data) {
      let partialDate = '[0-9]{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12][0-9]|3[01]))?)?';
      return optionalMatch(data, 'startDate', partialDate) && optionalMatch(data, 'endDate', partialDate);
    }

    // Lets a second device learn that its account is gone.
    match /deletedAccounts/{uid} {
      allow get: if isOwner(uid);
    }

    match /users/{uid} {
      function own(collection, id) {
        return /databases/$(database)/documents/users/$(uid)/$(collection)/$(id);
      }

      function markerOf(collection, id) {
        return own('deletions', collection + '_' + id);
      }

      // A deleted user's token works for another hour.
      function isLiveOwner() {
        return isOwner(uid) && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
      }

      // The later updatedAt wins, and on a tie the stored version stays.
      function maySave(id) {
        let data = request.resource.data;
        return isLiveOwner()
          && data.id == id
          && id.matches('[A-Za-z0-9_-]{1,128}')
          && data.syncedAt == request.time
          && isInstant(data.updatedAt)
          && (resource == null || data.updatedAt > resource.data.updatedAt);
      }

      function wasNotDeleted(collection, id) {
        return resource != null || !exists(markerOf(collection, id));
      }

      function mayDelete(collection, id) {
        return isOwner(uid) && existsAfter(markerOf(collection, id));
      }

      match /profile/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'userId', 'fullName', 'email', 'phone',
              'location', 'headline', 'summary', 'writingSample', 'photo'])
            && data.userId == uid
            && isText(data.fullName, 400)
            && isText(data.email, 508)
            && isText(data.phone, 80)
            && isText(data.location, 400)
            && isText(data.headline, 400)
            && isText(data.summary, 10000)
            && optionalText(data, 'writingSample', 10000)
            && optionalText(data, 'photo', 150000)
            && optionalMatch(data, 'photo', 'data:image/jpeg;base64,[A-Za-z0-9+/=]+');
        }
        allow read: if isOwner(uid);
        allow create, update: if id == uid && maySave(id) && isValid(request.resource.data);
      }

      match /experience/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'profileId', 'role', 'employer',
              'startDate', 'endDate', 'description', 'achievements'])
            && data.profileId == uid
            && isText(data.role, 400)
            && isText(data.employer, 400)
            && hasPeriod(data)
            && isText(data.description, 10000)
            && isTextList(data.achievements, 30, 2000);
        }
        allow read: if isOwner(uid);
        allow create, update: if maySave(id) && wasNotDeleted('experience', id) && isValid(request.resource.data);
        allow delete: if mayDelete('experience', id);
      }

      match /education/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'profileId', 'institution', 'degree',
              'startDate', 'endDate'])
            && data.profileId == uid
            && isText(data.institution, 400)
            && isText(data.degree, 400)
            && hasPeriod(data);
        }
        allow read: if isOwner(uid);
        allow create, update: if maySave(id) && wasNotDeleted('education', id) && isValid(request.resource.data);
        allow delete: if mayDelete('education', id);
      }

      match /profileItems/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'profileId', 'kind', 'label', 'detail',
              'url', 'position'])
            && data.profileId == uid
            && data.kind in ['skill', 'certificate', 'language', 'project', 'link', 'interest']
            && isText(data.label, 400)
            && optionalText(data, 'detail', 2000)
            && optionalText(data, 'url', 4000)
            && (lacks(data, 'position') || data.position is number);
        }
        allow read: if isOwner(uid);
        allow create, update: if maySave(id) && wasNotDeleted('profileItems', id) && isValid(request.resource.data);
        allow delete: if mayDelete('profileItems', id);
      }

      match /jobs/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'userId', 'title', 'company', 'sourceUrl',
              'rawText', 'textHash', 'requirements', 'status', 'createdAt', 'deadline', 'contactPerson', 'notes',
              'timeline'])
            && data.userId == uid
            && isText(data.title, 400)
            && isText(data.company, 400)
            && optionalText(data, 'sourceUrl', 4000)
            && isText(data.rawText, 60000)
            && isText(data.textHash, 64)
            && isTextList(data.requirements, 60, 2000)
            && data.status in ['saved', 'applying', 'applied', 'closed']
            && isInstant(data.createdAt)
            && optionalMatch(data, 'deadline', '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
            && optionalText(data, 'contactPerson', 400)
            && optionalText(data, 'notes', 10000)
            && (lacks(data, 'timeline') || isList(data.timeline, 100));
        }
        allow read: if isOwner(uid);
        allow create, update: if maySave(id) && wasNotDeleted('jobs', id) && isValid(request.resource.data);
        allow delete: if mayDelete('jobs', id);
      }

      // Writing is paid for: a device orders an empty document, and only the server moves it out of `generating`.
      match /documents/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'userId', 'jobId', 'type', 'language',
              'positioning', 'sections', 'theme', 'content', 'state', 'pdfKey', 'fileName', 'createdAt',
              'showPhoto', 'progress', 'failure'])
            && data.userId == uid
            && data.type in ['cv', 'letter']
            && data.language in ['da', 'en']
            && data.positioning in ['same_level', 'same_field', 'step_up']
            && isSectionList(data.sections)
            && isTheme(data.theme)
            && optionalText(data, 'pdfKey', 600)
            && isText(data.fileName, 510)
            && isInstant(data.createdAt)
            && (lacks(data, 'showPhoto') || data.showPhoto is bool);
        }
        function isOrder(data) {
          return data.state == 'generating'
            && data.content == null
            && lacks(data, 'pdfKey')
            && lacks(data, 'progress')
            && lacks(data, 'failure')
            && exists(own('jobs', data.jobId))
            && !exists(own('ledger', id));
        }
        function isEdit(before, after) {
          return before.state in ['draft', 'exported']
            && after.state in ['draft', 'exported']
            && after.content.type == before.type
            && lacks(after, 'progress')
            && lacks(after, 'failure')
            && !after.diff(before).affectedKeys().hasAny(['jobId', 'type', 'language', 'positioning', 'createdAt']);
        }
        allow read: if isOwner(uid);
        allow create: if maySave(id) && wasNotDeleted('documents', id)
          && isValid(request.resource.data) && isOrder(request.resource.data);
        allow update: if maySave(id) && isValid(request.resource.data) && isEdit(resource.data, request.resource.data);
        allow delete: if mayDelete('documents', id);
      }

      match /consent/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'userId', 'aiGrantedAt', 'aiWithdrawnAt'])
            && data.userId == uid
            && optionalInstant(data, 'aiGrantedAt')
            && optionalInstant(data, 'aiWithdrawnAt');
        }
        // A device that has not heard of a withdrawal cannot write over it, however fast its clock runs.
        function keepsWithdrawal(data) {
          return resource == null
            || lacks(resource.data, 'aiWithdrawnAt')
            || data.aiWithdrawnAt >= resource.data.aiWithdrawnAt;
        }
        allow read: if isOwner(uid);
        allow create, update: if id == uid && maySave(id)
          && isValid(request.resource.data) && keepsWithdrawal(request.resource.data);
      }

      match /settings/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['id', 'updatedAt', 'syncedAt', 'userId', 'appLanguage', 'lastSections',
              'lastTheme', 'appearance'])
            && data.userId == uid
            && data.appLanguage in ['system', 'da', 'en']
            && isSectionList(data.lastSections)
            && isTheme(data.lastTheme)
            && (lacks(data, 'appearance') || data.appearance in ['system', 'light', 'dark']);
        }
        allow read: if isOwner(uid);
        allow create, update: if id == uid && maySave(id) && isValid(request.resource.data);
      }

      match /ledger/{id} {
        allow read: if isOwner(uid);
      }

      match /importLog/{id} {
        allow read: if isOwner(uid);
      }

      // A marker is written together with its record's deletion, and stays, so that no queued edit brings the record back.
      match /deletions/{id} {
        function isValid(data) {
          return data.keys().hasOnly(['collection', 'recordId', 'syncedAt'])
            && data.collection in ['experience', 'education', 'profileItems', 'jobs', 'documents']
            && data.recordId.matches('[A-Za-z0-9_-]{1,128}')
            && id == data.collection + '_' + data.recordId
            && data.syncedAt == request.time
            && !existsAfter(own(data.collection, data.recordId));
        }
        allow read: if isOwner(uid);
        allow create, update: if isLiveOwner() && isValid(request.resource.data);
      }
    }
  }
}
