from dataclasses import dataclass

from httpx2 import Client

from tests.factories import (
    JPEG_BYTES,
    build_create,
    build_one_row_per_entity,
    build_profile,
    generate_id,
)


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


def build_upload_path(member_id, page):
    return f"/records/{page['recordId']}/pages?memberId={member_id}&pageId={page['id']}"


@dataclass
class Account:
    """Calls the API as one signed-in phone."""

    client: Client
    user_id: str
    destination: str
    access_token: str
    refresh_token: str

    def build_headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}

    def send_request(self, method, path, **options):
        headers = self.build_headers() | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    def get_json(self, path):
        return read_json(self.send_request("GET", path))

    def create_member(self, **profile_overrides):
        path = f"/members/{generate_id()}"
        return read_json(self.send_request("PUT", path, json=build_profile(**profile_overrides)))[
            "id"
        ]

    def send_push(self, member_id, *mutations):
        path = f"/members/{member_id}/changes"
        return self.send_request("PUT", path, json={"mutations": mutations})

    def push_mutations(self, member_id, *mutations):
        """Return `applied` or the rejection reason for each mutation."""
        response = self.send_push(member_id, *mutations)
        return [result["reason"] or result["status"] for result in read_json(response)["results"]]

    def push_one_row_per_entity(self, member_id):
        rows = build_one_row_per_entity(self.user_id)
        mutations = [build_create(entity_type, row) for entity_type, row in rows.items()]
        assert self.push_mutations(member_id, *mutations) == ["applied"] * 7
        return rows

    def pull_changes(self, member_id, since=0):
        return self.get_json(f"/members/{member_id}/changes?since={since}")

    def pull_rows(self, member_id, entity_type):
        return self.pull_changes(member_id)["rows"][entity_type]

    def send_upload(self, member_id, page, content=JPEG_BYTES):
        return self.send_request(
            "POST",
            build_upload_path(member_id, page),
            files={"file": ("page.jpg", content, "image/jpeg")},
        )

    def upload_page(self, member_id, page, content=JPEG_BYTES):
        return read_json(self.send_upload(member_id, page, content))["storageKey"]

    def create_invitation(self, member_id):
        return read_json(self.send_request("POST", f"/members/{member_id}/invitations"))

    def send_claim(self, code, *, is_patient=False):
        return self.send_request("POST", "/claims", json={"code": code, "isPatient": is_patient})

    def send_approval(self, invitation):
        return self.send_request("POST", f"/invitations/{invitation['invitationId']}/approve")

    def link_account(self, member_id, claimant, *, is_patient=False):
        invitation = self.create_invitation(member_id)
        read_json(claimant.send_claim(invitation["code"], is_patient=is_patient))
        return read_json(self.send_approval(invitation))

    def unlink_member(self, member_id):
        assert self.send_request("DELETE", f"/members/{member_id}/link").status_code == 204

    def get_replacement_id(self):
        [removal] = self.get_json("/members")["removals"]
        return removal["replacedByMemberId"]
