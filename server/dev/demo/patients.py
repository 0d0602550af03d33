from datetime import timedelta
from functools import partial

from dev.demo.context import DemoHospital
from wardbook.patients.models import Patient
from wardbook.patients.services import register_patient

# Male given names, female given names and surnames that occur together.
NAME_GROUPS = [
    ("Ramesh Dinesh Vijay Sachin Prakash", "Sunita Anjali Kavita Manisha", "Kulkarni Patil Joshi"),
    ("Ganesh Mahesh Nitin Ashok Rohan", "Shobha Vaishali Sneha Usha", "Gaikwad More Chavan Sawant"),
    ("Irfan Tariq Salim Yusuf", "Farida Nasreen Ayesha Zoya", "Shaikh Qureshi Ali Ansari"),
    ("Joseph George Thomas", "Annie Teresa Grace", "Mathew Fernandes D'Souza"),
    ("Harjit Manpreet Baldev", "Gurpreet Simran Jaspreet", "Sandhu Dhillon Bedi"),
    ("Venkat Suresh Karthik Mohan", "Lakshmi Padma Divya Radha", "Reddy Nair Rao Pillai"),
    ("Pankaj Amit Rajesh Manoj", "Geeta Poonam Nisha Rita", "Yadav Sharma Jain Das Shah"),
]
ALLERGIES = ["Penicillin", "Sulpha drugs", "Diclofenac", *[""] * 14]
FAMILY_MOBILE = "9000200000"


def register_demo_patient(hospital: DemoHospital) -> Patient:
    random = hospital.random
    male_names, female_names, surnames = random.choice(NAME_GROUPS)
    sex, given_names = random.choice([("male", male_names), ("female", female_names)])
    return register_patient(
        hospital.clerk,
        name=f"{random.choice(given_names.split())} {random.choice(surnames.split())}",
        sex=sex,
        age_years=random.randint(19, 84),
        mobile=f"90001{random.randrange(100_000):05d}",
        abha=f"91{random.randrange(10**12):012d}" if random.random() < 0.5 else None,
        allergies=random.choice(ALLERGIES),
    )


def add_demo_registrations(hospital: DemoHospital) -> None:
    """Register patients who await admission: a family on one mobile, and an unidentified man."""
    infant_dob = hospital.now.date() - timedelta(days=250)
    register = partial(register_patient, hospital.clerk)
    register_relative = partial(register, mobile=FAMILY_MOBILE, address="12 Shivaji Nagar, Pune")
    for run_registration in (
        partial(register_relative, name="Sunita Deshmukh", sex="female", age_years=52),
        partial(register_relative, name="Vijay Deshmukh", sex="male", age_years=57),
        partial(register_relative, name="Aarav Deshmukh", sex="male", dob=infant_dob),
        partial(register, name="Unknown", sex="male", age_years=35),
    ):
        hospital.schedule_event(hospital.now - timedelta(minutes=20), run_registration)
