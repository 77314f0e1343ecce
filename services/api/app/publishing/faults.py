from dataclasses import dataclass

from pydantic import ValidationError


@dataclass(frozen=True)
class Fault:
    subject: str
    field: str
    message: str

    def __str__(self) -> str:
        return ": ".join(part for part in (self.subject, self.field, self.message) if part)


class InvalidCatalogError(Exception):
    def __init__(self, faults: list[Fault]) -> None:
        super().__init__("\n".join(map(str, faults)))
        self.faults = faults


def convert_validation_error(subject: str, error: ValidationError) -> list[Fault]:
    return [
        Fault(subject, ".".join(map(str, issue["loc"])), issue["msg"].removeprefix("Value error, "))
        for issue in error.errors()
    ]
