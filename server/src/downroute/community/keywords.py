"""The keywords of each category, separated by white space. An underscore joins a phrase.

A strong keyword decides a category alone. A weak one also occurs in other subjects.
"""

from downroute.community.models import TopicCategory

STRONG_KEYWORDS = {
    TopicCategory.OPS: """
        atc acas airspace alternate approach atis autoland birdstrike bird_strike callsign circling
        clearance contaminated cpdlc crosswind ctot curfew de_ice de_icing deicing delay discretion
        dispatch diversion divert diverted etops fatigue fdp flight_plan fog ftl fuel go_around
        holding holdover icing jamming loadsheet low_visibility lvp mayday metar minima minimums nat
        noise_abatement notam oceanic pushback rnav rnp runway rvr sid slot sop spoofing squawk
        stabilised stabilized storm taf tailwind tankering taxi taxiway tcas thunderstorm
        turbulence turnaround unstable volcanic windshear
    """,
    TopicCategory.AIRCRAFT: """
        adiru airframe alpha_floor apu autobrake autopilot autothrottle autothrust avionics battery
        bleed brake cowl ecam eicas electrical engine fadec flap fly_by_wire fmc fmgc fms fume
        galley generator gtf hud hydraulic landing_gear mcdu mel nosewheel pitot pressurisation
        pressurization prop propeller ptu reverser sharklet sidestick slat spoiler thrust trim
        turbine tyre weather_radar windshield windscreen winglet
    """,
    TopicCategory.CAREERS: """
        application applying assessment base_transfer bond cadet career class_1 commute commuting
        contract contractor cv direct_entry employer furlough hire hiring hold_pool interview job
        layoff licence_conversion loss_of_licence part_time pay pension promotion recruiter
        recruitment redundancy resign resume retire retirement retiring salary seniority tax
        time_to_command union upgrade vacancy visa
    """,
    TopicCategory.LAYOVERS: """
        bar beach beer bike breakfast brunch cafe coffee dinner down_route downroute eat food gym
        hike hiking hotel jet_lag jetlag layover lunch market massage museum night_stop nightlife
        nightstop overnight pizza pub ramen restaurant shopping sightseeing spa steak stopover
        supermarket sushi tapas things_to_do
    """,
    TopicCategory.TRAINING: """
        atpl base_training cbt check_ride checkride course cpl crm ebt exam examiner ground_school
        groundschool instructor line_check line_training loft lpc mcc memory_item mpl opc oral
        practice practise proficiency question_bank recurrent refresher revalidation revision sim
        simulator skill_test student study studying syllabus theory trainee trainer training tre
        tri type_rating uprt v1_cut
    """,
    TopicCategory.GENERAL: """
        airshow app book film flight_bag funniest funny happy headset hello hobby introduction
        movie new_member photo podcast suitcase sunglasses thank uniform
    """,
}

WEAK_KEYWORDS = {
    TopicCategory.OPS: """
        arrival controller departure descent gate gust gusty handling ils landing procedure ramp
        snow stand strike takeoff take_off technique visibility weather wind winter
    """,
    TopicCategory.AIRCRAFT: """
        717 737 747 757 767 777 787 a220 a300 a319 a320 a320neo a321 a321neo a330 a340 a350 a380
        airbus atr b737 b747 b757 b767 b777 b787 boeing bombardier cockpit crj dash_8 dreamliner
        e170 e175 e190 e195 embraer erj failure fault gear inop leak max neo pack q400 system
    """,
    TopicCategory.CAREERS: """
        airline cargo command company corporate join joining leaving legacy licence license
        lifestyle low_cost medical offer
    """,
    TopicCategory.LAYOVERS: """
        city discount downtown park pickup recommendation room run running sleep tour trip visit
        walk
    """,
    TopicCategory.TRAINING: """
        check fail failed learn learning lesson rating renewal test
    """,
}
