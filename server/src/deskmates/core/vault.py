"""Encryption of stored secrets."""

import base64

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import SecretStr

from deskmates.core.errors import DeskmatesError
from deskmates.core.settings import Settings


class SecretUnreadableError(DeskmatesError):
    code = "secret_unreadable"
    status_code = 409


def _derive_cipher(secret_key: SecretStr) -> Fernet:
    derivation = HKDF(SHA256(), length=32, salt=None, info=b"deskmates-vault")
    return Fernet(base64.urlsafe_b64encode(derivation.derive(secret_key.get_secret_value().encode())))


class Vault:
    """Ciphertext is stored in text columns whose names start with `encrypted_`."""

    def __init__(self, settings: Settings) -> None:
        secret_keys = (settings.secret_key, settings.previous_secret_key)
        self._cipher = MultiFernet([_derive_cipher(secret_key) for secret_key in secret_keys if secret_key])

    def encrypt_secret(self, plaintext: str) -> str:
        return self._cipher.encrypt(plaintext.encode()).decode()

    def decrypt_secret(self, ciphertext: str) -> str:
        try:
            return self._cipher.decrypt(ciphertext).decode()
        except InvalidToken:
            raise SecretUnreadableError(
                "The secret was encrypted with another DESKMATES_SECRET_KEY"
            ) from None
