from newel.rooms.models import Room, RoomFields
from newel.sync.entity import Entity

ROOM = Entity(Room, RoomFields)
