"""Builders of valid API payloads."""

from uuid import uuid4

# 2027-02-01T08:00:00Z
INSTANT = 1_801_468_800_000
JPEG_BYTES = b"\xff\xd8\xff\xe0" + b"prescription scan " * 50
PNG_BYTES = b"\x89PNG\r\n\x1a\n" + bytes(100)
PDF_BYTES = b"%PDF-1.7\n" + b"lab report " * 50


def generate_id():
    return str(uuid4())


def build_profile(**overrides):
    return {
        "name": "Mum",
        "relation": "parent",
        "birthYear": 1948,
        "timeZone": "Europe/London",
        "allergies": None,
        "conditions": None,
        "emergencyContact": None,
    } | overrides


def build_medicine(**overrides):
    return {
        "id": generate_id(),
        "name": "Metformin",
        "recordId": None,
        "mealRelation": "after",
        "instructions": None,
        "color": "mint",
        "isStockTracked": True,
        "refillThreshold": 5,
        "createdAt": INSTANT,
    } | overrides


def build_schedule(**overrides):
    return {
        "doseTimeId": generate_id(),
        "timeOfDay": "08:00",
        "doseQty": 0.5,
        "recurrence": {"pattern": "daily"},
        "startDate": None,
        "endDate": None,
    } | overrides


def build_schedule_version(medicine, **overrides):
    return {
        "id": generate_id(),
        "medicineId": medicine["id"],
        "sequenceNumber": 1,
        "replacedVersionIds": [],
        "effectiveFrom": "2027-02-01T07:00",
        "mode": "scheduled",
        "strength": "500 mg",
        "form": "tablet",
        "doseUnit": "tablet",
        "startDate": "2027-02-01",
        "endDate": None,
        "maxDoseCount": None,
        "courseStartedAt": None,
        "asNeededDoseQty": None,
        "schedules": [build_schedule()],
        "createdAt": INSTANT,
        "createdByUserId": generate_id(),
    } | overrides


def build_dose_event(medicine, **overrides):
    return {
        "id": generate_id(),
        "doseId": generate_id(),
        "medicineId": medicine["id"],
        "doseTimeId": generate_id(),
        "status": "taken",
        "localDate": "2027-02-01",
        "timeOfDay": "08:00",
        "scheduledAt": INSTANT,
        "doseQty": 0.5,
        "doseUnit": "tablet",
        "strength": "500 mg",
        "form": "tablet",
        "takenAt": INSTANT,
        "actedAt": INSTANT,
        "actedByUserId": generate_id(),
    } | overrides


def build_stock_entry(medicine, **overrides):
    return {
        "id": generate_id(),
        "medicineId": medicine["id"],
        "reason": "refill",
        "quantity": 30,
        "at": INSTANT,
        "createdAt": INSTANT,
    } | overrides


def build_record(**overrides):
    return {
        "id": generate_id(),
        "title": "Diabetes review",
        "type": "prescription",
        "recordDate": "2027-02-01",
        "doctorName": None,
        "facility": None,
        "notes": None,
        "source": "manual",
        "createdAt": INSTANT,
        "updatedAt": INSTANT,
    } | overrides


def build_page(record, **overrides):
    return {
        "id": generate_id(),
        "recordId": record["id"],
        "mimeType": "image/jpeg",
        "sizeBytes": len(JPEG_BYTES),
        "order": 0,
        "storageKey": None,
    } | overrides


def build_reading(record, **overrides):
    return {
        "id": generate_id(),
        "recordId": record["id"],
        "label": "Glucose",
        "value": 5.4,
        "unit": "mmol/L",
        "takenOn": "2027-02-01",
        "createdAt": INSTANT,
    } | overrides


def build_one_row_per_entity(user_id):
    record = build_record()
    medicine = build_medicine(recordId=record["id"])
    return {
        "records": record,
        "recordPages": build_page(record),
        "labReadings": build_reading(record),
        "medicines": medicine,
        "scheduleVersions": build_schedule_version(
            medicine, replacedVersionIds=[generate_id()], createdByUserId=user_id
        ),
        "doseEvents": build_dose_event(medicine, actedByUserId=user_id),
        "stockEntries": build_stock_entry(medicine),
    }


def build_create(entity_type, row):
    return {"operation": "create", "entityType": entity_type, "row": row}


def build_update(entity_type, row, **fields):
    return {"operation": "update", "entityType": entity_type, "id": row["id"], "fields": fields}


def build_member_update(**fields):
    return {"operation": "update", "entityType": "member", "fields": fields}


def build_delete(entity_type, row):
    return {"operation": "delete", "entityType": entity_type, "id": row["id"]}
