from newel.homes.models import Home, HomeFields
from newel.homes.rules import refuse_deletion
from newel.sync.entity import Entity

HOME = Entity(Home, HomeFields, rules=[refuse_deletion])
