"""Defines every table, by importing the modules that declare them."""

from sqlmodel import SQLModel

import newel.activity.models
import newel.auth.models
import newel.entities
import newel.mailbox.models
import newel.members.models
import newel.passkeys.models
import newel.plans.models
import newel.push.models
import newel.recalls.models
import newel.users.models  # noqa: F401

METADATA = SQLModel.metadata
