"""Database tables. A change here needs an Alembic migration."""

from sqlalchemy import BigInteger, ForeignKey, MetaData, Text, UniqueConstraint, Uuid
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )


class Vault(Base):
    __tablename__ = "vaults"

    id: Mapped[str] = mapped_column(Text, primary_key=True)
    join_token_hash: Mapped[bytes]
    encrypted_join_token: Mapped[str] = mapped_column(Text)
    # Always the greatest Record.version of the vault, which `hasMore` relies on.
    latest_version: Mapped[int] = mapped_column(BigInteger, server_default="0")
    ciphertext_bytes: Mapped[int] = mapped_column(BigInteger, server_default="0")


class Device(Base):
    __tablename__ = "devices"

    vault_id: Mapped[str] = mapped_column(
        ForeignKey(Vault.id, ondelete="CASCADE"), primary_key=True
    )
    device_id_hash: Mapped[bytes] = mapped_column(primary_key=True)


class Record(Base):
    __tablename__ = "records"
    __table_args__ = (UniqueConstraint("vault_id", "version"),)

    vault_id: Mapped[str] = mapped_column(
        ForeignKey(Vault.id, ondelete="CASCADE"), primary_key=True
    )
    record_id: Mapped[str] = mapped_column(Uuid(as_uuid=False), primary_key=True)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    deleted: Mapped[bool]
    ciphertext: Mapped[str] = mapped_column(Text)
    version: Mapped[int] = mapped_column(BigInteger)
