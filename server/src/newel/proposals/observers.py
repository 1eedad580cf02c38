from newel.sync.changes import Observer

OBSERVERS: list[Observer] = []
