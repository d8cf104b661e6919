# A number word counts only before a unit, beside a month or in a range of hours.
number:
  "-0.25": paune, pauna, पौने, पौना, पौन
  "0.25": sava, sawa, सवा, quarter
  "0.5": half, aadha, adha, sadhe, saadhe, आधा, साढ़े, அரை, arai
  "0.75": முக்கால், mukkaal
  "1": one, ek, एक, ஒரு, ஒன்று, ஒண்ணு, ஒண்ணாம், ஒன்றாம், oru
  "1.5": dedh, derh, डेढ़, ஒன்றரை, ஒன்னரை, onnarai, ondrarai
  "2": two, do, दो, இரண்டு, ரெண்டு, இரண்டாம், ரெண்டாம், rendu, irandu
  "2.5": dhai, dhaai, ढाई, अढ़ाई, இரண்டரை, ரெண்டரை, rendarai
  "3": three, teen, tin, तीन, மூன்று, மூணு, மூன்றாம், மூணாம், moonu, moondru
  "3.5": மூன்றரை, மூணரை, moonarai
  "4": four, char, chaar, चार, நான்கு, நாலு, நான்காம், நாலாம், naalu, naangu
  "4.5": நான்கரை, நாலரை, naalarai
  "5": five, panch, paanch, पाँच, ஐந்து, அஞ்சு, ஐந்தாம், அஞ்சாம், anju, ainthu
  "6": six, chhe, chah, che, छह, छः, छे, छै, ஆறு, ஆறாம், aaru
  "7": seven, saat, सात, ஏழு, ஏழாம், ezhu
  "8": eight, aath, आठ, எட்டு, எட்டாம், ettu
  "9": nine, nau, नौ, ஒன்பது, ஒம்பது, ஒன்பதாம், onbadhu
  "10": ten, das, दस, பத்து, பத்தாம், pathu
  "11": eleven, gyarah, ग्यारह, பதினொரு, பதினொன்று, பதினோரு
  "12": twelve, barah, बारह, பன்னிரண்டு, பன்னெண்டு
  "13": thirteen, terah, तेरह, பதிமூன்று, பதிமூணு
  "14": fourteen, chaudah, चौदह, பதினான்கு, பதினாலு
  "15": fifteen, pandrah, पंद्रह, पन्द्रह, பதினைந்து, பதினஞ்சு
  "16": sixteen, solah, सोलह, பதினாறு
  "17": seventeen, satrah, सत्रह, பதினேழு
  "18": eighteen, atharah, अठारह, பதினெட்டு
  "19": nineteen, unnis, उन्नीस, பத்தொன்பது
  "20": twenty, bees, बीस, இருபது, இருவது, இருபத்து, இருபத்தி, irubadhu
  "21": ikkis, इक्कीस
  "22": bais, बाईस
  "23": teis, तेईस
  "24": chaubis, चौबीस
  "25": pachis, पच्चीस, இருபத்தைந்து, இருபத்தஞ்சு
  "26": chhabbis, छब्बीस
  "27": sattais, सत्ताईस
  "28": atthais, अट्ठाईस, अठाईस
  "29": untis, उनतीस
  "30": thirty, tees, तीस, முப்பது, muppadhu
  "31": iktis, इकतीस
  "35": paintis, पैंतीस, முப்பத்தைந்து, முப்பத்தஞ்சு
  "40": forty, chalis, चालीस, நாற்பது, நாப்பது, naarpadhu
  "45": paintalis, पैंतालीस, நாற்பத்தைந்து, நாப்பத்தஞ்சு
  "50": fifty, pachas, पचास, ஐம்பது, அம்பது, aimbadhu
  "60": sixty, साठ, அறுபது
  "70": seventy, sattar, सत्तर, எழுபது
  "80": eighty, assi, अस्सी, எண்பது
  "90": ninety, nabbe, नब्बे, தொண்ணூறு
  "100": hundred, sau, सौ, நூறு, nooru
unit:
  hour: hour, hr, hrs, h, ghanta, gante, घंटा, घण्टा, घन्टा, மணி நேரம், மணிநேரம், mani neram
  minute: minute, min, minat, मिनट, நிமிடம், நிமிஷம், nimisham, nimidam
  clock: am, pm, a m, p m, oclock, o clock, baje, बजे, மணி, மணிக்கு, மணியிலிருந்து, மணிலேருந்து, மணிலிருந்து, mani, manikku, manila, maniku, மணில, at night, in the night, in the morning, in the evening, in the afternoon
  day_of_month: tarikh, tareekh, तारीख, தேதி, ஆம் தேதி, ம் தேதி, ந்தேதி, thethi, am thethi
  ordinal: st, nd, rd, th
  millimetre: mm, millimetre, millimeter, मिमी, मिलीमीटर, एमएम, மிமீ, மி மீ, மில்லிமீட்டர், மில்லி மீட்டர்
  centimetre: cm, centimetre, centimeter, सेंटीमीटर, சென்டிமீட்டர்
  inch: inch, इंच, அங்குலம், இன்ச், இஞ்ச்
  finger: finger, ungal, ungli, उंगल, अंगुल, उंगली, விரக்கடை, விரற்கடை
  day: day, das, din, dino, दिन, நாள், நாட்கள், naal, naalla, naalukku
  week: week, hafta, saptah, हफ्ता, सप्ताह, வாரம், vaaram
  month: month, mahina, महीना, மாதம், மாசம், masam
  year: year, yr, yrs, saal, sal, साल, वर्ष, வயது, வயசு, வருடம், வருஷம், vayasu, vayathu
  gram: gram, gm, ग्राम, கிராம், many gram, much gram, kitne gram, kitna gram, evlo gram, evvalavu gram, ethana gram, gram per, gram prati
  kilogram: kg, kilo, kilogram, किलो, கிலோ
  litre: litre, liter, ltr, लीटर, லிட்டர்
  bag: bag, bori, katta, बोरी, कट्टा, மூட்டை, mootai
  hectare: hectare, ha, hect, hactare, हेक्टेयर, ஹெக்டேர், எக்டர்
  acre: acre, acer, ekad, ekar, killa, kille, एकड़, किल्ला, किला, ஏக்கர், ஏக்கரா, ekkar
  bigha: bigha, beegha, बीघा, பிகா
  guntha: guntha, gunta, गुंठा, குண்டா
  cent: cent, सेंट, சென்ட்
  kanal: kanal, कनाल
  # Their sizes differ by district.
  local_area: marla, marle, मरला, katha, kattha, biswa, कट्ठा, बिस्वा, மா, குழி, காணி, kuzhi, maa
