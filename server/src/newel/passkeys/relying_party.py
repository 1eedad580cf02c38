"""The apps that may use this server's passkeys, and the files that tell the platforms so."""

from typing import Any

from webauthn.helpers import bytes_to_base64url

from newel.settings import Settings


def list_allowed_origins(settings: Settings) -> list[str]:
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{settings.passkey_rp_id}", *android_origins, *settings.passkey_extra_origins]


def build_apple_association(settings: Settings) -> dict[str, Any]:
    invitation_links = {"appIDs": settings.apple_app_ids, "components": [{"/": "/invitations*"}]}
    return {
        "applinks": {"details": [invitation_links]},
        "webcredentials": {"apps": settings.apple_app_ids},
    }


def build_android_asset_links(settings: Settings) -> list[dict[str, Any]]:
    return [
        {
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.android_package_name,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
