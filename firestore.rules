rules_version = '2';

// docs/data-model.md has the access table. The field checks repeat lib/domain/records/.
// Reading a missing field is an error, which denies the write, so a field count together with a
// check of every field also excludes unknown fields.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasConfirmedEmail() {
      return request.auth != null && request.auth.token.email_verified == true;
    }

    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember(householdId) {
      return hasConfirmedEmail() && getProfile().household_id == householdId;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isId(value) {
      return value.matches('.{1,128}');
    }

    function isName(value, maxLength) {
      return value.trim() != '' && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || (value is string && value.size() <= maxLength);
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function isTimestamp(value) {
      return value is int && value >= 0 && value <= 9007199254740991;
    }

    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function isUnit(value) {
      return value.matches('pcs|g|kg|l|pack|portion');
    }

    function isQuantity(value) {
      return value > 0 && value <= 1000000;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow read: if resource.data.household_id != null && isMember(resource.data.household_id);
      allow update: if isUser(userId)
        && hasConfirmedEmail()
        && changesOnly(['display_name'])
        && isName(request.resource.data.display_name, 40);
    }

    match /households/{householdId} {
      // The same decision as getEntitlement, on the server's clock.
      function isEntitled() {
        let household = get(/databases/$(database)/documents/households/$(householdId)).data;
        let now = request.time.toMillis();
        return now < household.trial_started_at + 30 * 86400000
          || (household.subscription_expires_at != null && now < household.subscription_expires_at);
      }

      function canEdit() {
        return isMember(householdId) && isEntitled();
      }

      function isOwner() {
        return getProfile().role == 'owner';
      }

      function isNextVersion(version) {
        let syncPath = /databases/$(database)/documents/households/$(householdId)/sync/state;
        return version is int
          && version == get(syncPath).data.version + 1
          && version == getAfter(syncPath).data.version;
      }

      function canWriteRecord(recordId) {
        let record = request.resource.data;
        return canEdit()
          && isNextVersion(record.version)
          && record.id == recordId
          && isId(recordId)
          && record.is_deleted is bool
          && record.updated_by == request.auth.uid
          && isTimestamp(record.updated_at)
          // A client that restores a deleted record no longer has its updated_at.
          && (resource == null
            || resource.data.is_deleted
            || record.updated_at >= resource.data.updated_at);
      }

      allow get: if isMember(householdId);
      allow update: if canEdit()
        && isOwner()
        && changesOnly(['name', 'currency'])
        && isName(request.resource.data.name, 40)
        && request.resource.data.currency.matches('[A-Z]{3}');

      match /sync/state {
        allow get: if isMember(householdId);
        allow update: if canEdit()
          && changesOnly(['version'])
          && isNextVersion(request.resource.data.version);
      }

      match /mutationReceipts/{mutationId} {
        allow get: if isMember(householdId);
        allow create: if canEdit()
          && isId(mutationId)
          && request.resource.data.keys().hasOnly(['version', 'author_id', 'lost_command'])
          && isOptionalText(request.resource.data.get('lost_command', null), 20000)
          && request.resource.data.author_id == request.auth.uid
          && isNextVersion(request.resource.data.version);
      }

      match /freezers/{recordId} {
        allow read: if isMember(householdId);
        allow create, update: if canWriteRecord(recordId)
          && isOwner()
          && isFreezer(request.resource.data);
      }

      match /foodTypes/{recordId} {
        allow read: if isMember(householdId);
        allow create, update: if canWriteRecord(recordId)
          && hasFoodTypeFields(request.resource.data)
          && (resource != null && resource.data.is_predefined
            ? changesOnly(['name', 'storage_months', 'default_unit', 'version', 'updated_at', 'updated_by'])
            : isCustomFoodType(request.resource.data));
      }

      match /items/{recordId} {
        allow read: if isMember(householdId);
        allow create, update: if canWriteRecord(recordId)
          && request.resource.data.size() == 15
          && hasItemFields(request.resource.data);
      }

      match /mealPlans/{recordId} {
        allow read: if isMember(householdId);
        allow create, update: if canWriteRecord(recordId) && isMealPlan(request.resource.data);
      }

      match /stockRules/{recordId} {
        allow read: if isMember(householdId);
        allow create, update: if canWriteRecord(recordId) && isStockRule(request.resource.data);
      }

      match /itemEvents/{recordId} {
        allow read: if isMember(householdId);
        allow create: if canWriteRecord(recordId)
          && request.resource.data.author_id == request.auth.uid
          && isItemEvent(request.resource.data);
        allow update: if canWriteRecord(recordId)
          && changesOnly(['is_undone', 'is_deleted', 'version', 'updated_at', 'updated_by'])
          && request.resource.data.is_undone is bool;
      }
    }

    // Rules have no loops and evaluate at most 1,000 expressions for a write. Each array check
    // therefore names every index, wraps it around a shorter array, and matches several strings
    // with one pattern, separated by U+0000. test/rules/ writes the largest records.
    function isCompartment(compartment) {
      return compartment.size() == 2
        && (compartment.id + '\u0000' + compartment.name).matches('[^\\x00]{1,128}\\x00[^\\x00]{1,30}');
    }

    function areCompartments(list, count) {
      return count <= 30
        && isCompartment(list[0])
        && isCompartment(list[1 % count]) && isCompartment(list[2 % count])
        && isCompartment(list[3 % count]) && isCompartment(list[4 % count])
        && isCompartment(list[5 % count]) && isCompartment(list[6 % count])
        && isCompartment(list[7 % count]) && isCompartment(list[8 % count])
        && isCompartment(list[9 % count]) && isCompartment(list[10 % count])
        && isCompartment(list[11 % count]) && isCompartment(list[12 % count])
        && isCompartment(list[13 % count]) && isCompartment(list[14 % count])
        && isCompartment(list[15 % count]) && isCompartment(list[16 % count])
        && isCompartment(list[17 % count]) && isCompartment(list[18 % count])
        && isCompartment(list[19 % count]) && isCompartment(list[20 % count])
        && isCompartment(list[21 % count]) && isCompartment(list[22 % count])
        && isCompartment(list[23 % count]) && isCompartment(list[24 % count])
        && isCompartment(list[25 % count]) && isCompartment(list[26 % count])
        && isCompartment(list[27 % count]) && isCompartment(list[28 % count])
        && isCompartment(list[29 % count]);
    }

    function listLineValues(line) {
      return [line.size(), line.quantity > 0, line.quantity <= 1000000,
        line.item_id, line.food_type_id, line.unit, line.food_name];
    }

    function areLineValues(values) {
      // A valid line gives 5, true, true and four strings.
      let texts = values.removeAll([5, true]);
      let text = texts.join('\u0000');
      return texts.size() == 80
        // join() converts other types to strings, which this comparison detects.
        && text.split('\u0000') == texts
        && text.matches('(([^\\x00]{1,128}\\x00){2}(pcs|g|kg|l|pack|portion)\\x00[^\\x00]{1,60}(\\x00|$))+');
    }

    function areMealLines(list, count) {
      return count <= 20 && areLineValues(listLineValues(list[0])
        .concat(listLineValues(list[1 % count])).concat(listLineValues(list[2 % count]))
        .concat(listLineValues(list[3 % count])).concat(listLineValues(list[4 % count]))
        .concat(listLineValues(list[5 % count])).concat(listLineValues(list[6 % count]))
        .concat(listLineValues(list[7 % count])).concat(listLineValues(list[8 % count]))
        .concat(listLineValues(list[9 % count])).concat(listLineValues(list[10 % count]))
        .concat(listLineValues(list[11 % count])).concat(listLineValues(list[12 % count]))
        .concat(listLineValues(list[13 % count])).concat(listLineValues(list[14 % count]))
        .concat(listLineValues(list[15 % count])).concat(listLineValues(list[16 % count]))
        .concat(listLineValues(list[17 % count])).concat(listLineValues(list[18 % count]))
        .concat(listLineValues(list[19 % count])));
    }

    function isPlanReduction(reduction) {
      return reduction.size() == 2 && isId(reduction.meal_plan_id) && isQuantity(reduction.quantity);
    }

    // The expression limit leaves room for the first 10 elements.
    function arePlanReductions(list, count) {
      return count <= 100
        && isPlanReduction(list[0])
        && isPlanReduction(list[1 % count]) && isPlanReduction(list[2 % count])
        && isPlanReduction(list[3 % count]) && isPlanReduction(list[4 % count])
        && isPlanReduction(list[5 % count]) && isPlanReduction(list[6 % count])
        && isPlanReduction(list[7 % count]) && isPlanReduction(list[8 % count])
        && isPlanReduction(list[9 % count]);
    }

    function isFreezer(freezer) {
      return freezer.size() == 8
        && isName(freezer.name, 30)
        && freezer.sort is int
        && (freezer.compartments == []
          || areCompartments(freezer.compartments, freezer.compartments.size()));
    }

    function hasFoodTypeFields(food) {
      return isName(food.name, 60)
        && isIntegerBetween(food.storage_months, 1, 36)
        && isUnit(food.default_unit)
        && food.category in ['meat', 'poultry', 'fish', 'shellfish', 'vegetables', 'fruit',
          'herbs', 'bakery', 'dairy', 'meals', 'desserts', 'other'];
    }

    function isCustomFoodType(food) {
      return food.size() == 16
        && food.is_predefined == false
        && food.key == null
        && food.aliases == []
        && food.artwork_id == null
        && food.default_storage_months == null
        && food.predefined_name == null
        && food.predefined_unit == null;
    }

    function hasLocationFields(location) {
      return isId(location.freezer_id)
        && (location.compartment_id == null || isId(location.compartment_id));
    }

    function hasItemFields(item) {
      return hasLocationFields(item)
        && isId(item.food_type_id)
        && isQuantity(item.quantity)
        && isUnit(item.unit)
        && (item.unit_price == null || (item.unit_price >= 0 && item.unit_price <= 1000000))
        && isDate(item.frozen_on)
        && (item.best_before_override == null || isDate(item.best_before_override))
        && isOptionalText(item.label, 60)
        && isOptionalText(item.note, 500);
    }

    function isMealPlan(meal) {
      return meal.size() == 14
        && isDate(meal.date)
        && meal.slot in ['breakfast', 'lunch', 'dinner']
        && isOptionalText(meal.title, 60)
        && isIntegerBetween(meal.lead_hours, 1, 72)
        && (meal.recipe_id == null || isId(meal.recipe_id))
        && isOptionalText(meal.recipe_title, 60)
        && meal.status in ['planned', 'cooked', 'cancelled']
        && (meal.taken_out_at == null || isTimestamp(meal.taken_out_at))
        && (meal.lines == [] || areMealLines(meal.lines, meal.lines.size()));
    }

    function isStockRule(rule) {
      return rule.size() == 8
        && isId(rule.food_type_id)
        && isQuantity(rule.min_quantity)
        && isUnit(rule.unit);
    }

    function isDestination(destination) {
      return destination.size() == 4
        && hasLocationFields(destination)
        && isId(destination.item_id)
        && isQuantity(destination.quantity);
    }

    function isItemEvent(event) {
      return event.size() == 16
        && event.type in ['added', 'taken_out', 'cooked', 'discarded', 'deleted', 'moved', 'adjusted']
        && isId(event.item_id)
        && event.item.size() == 10
        && hasItemFields(event.item)
        && isName(event.food_name, 60)
        && math.abs(event.quantity_delta) <= 1000000
        && isTimestamp(event.occurred_at)
        && event.is_undone is bool
        && (event.meal_plan_id == null || isId(event.meal_plan_id))
        && (event.destination == null || isDestination(event.destination))
        && (event.plan_reductions == []
          || arePlanReductions(event.plan_reductions, event.plan_reductions.size()));
    }
  }
}
