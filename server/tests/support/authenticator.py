"""A software WebAuthn authenticator with one P-256 credential."""

import json
import secrets
from hashlib import sha256

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from webauthn.helpers import bytes_to_base64url, encode_cbor

from tests.support.changes import Json

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    def __init__(self) -> None:
        self.origin = "https://localhost"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self._credential_id = secrets.token_bytes(16)

    def create_credential(self, options: Json) -> Json:
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self._build_authenticator_data(options["rp"]["id"], HAS_CREDENTIAL_DATA)
            + bytes(16)
            + len(self._credential_id).to_bytes(2)
            + self._credential_id
            + encode_cbor(cose_key)
        )
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def get_assertion(self, options: Json) -> Json:
        authenticator_data = self._build_authenticator_data(options["rpId"])
        client_data = self._build_client_data("webauthn.get", options)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(SHA256())),
        )

    def _build_authenticator_data(self, rp_id: str, extra_flags: int = 0) -> bytes:
        return sha256(rp_id.encode()).digest() + bytes([self.flags | extra_flags]) + bytes(4)

    def _build_client_data(self, ceremony: str, options: Json) -> bytes:
        client_data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(client_data).encode()

    def _build_credential(self, **response: bytes) -> Json:
        credential_id = bytes_to_base64url(self._credential_id)
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }
