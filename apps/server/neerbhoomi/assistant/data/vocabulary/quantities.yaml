number:
  "-0.25": paune, pauna, पौने, पौना, पौन
  "0.25": sava, sawa, सवा, quarter
  "0.5": half, aadha, adha, sadhe, saadhe, आधा, साढ़े, அரை, arai
  "0.75": முக்கால், mukkaal
  "1": one, first, ek, एक, ஒரு, ஒன்று, ஒண்ணு, ஒண்ணாம், ஒன்றாம், oru
  "1.5": dedh, derh, डेढ़, ஒன்றரை, ஒன்னரை, onnarai, ondrarai
  "2": two, second, do, दो, இரண்டு, ரெண்டு, இரண்டாம், ரெண்டாம், rendu, irandu
  "2.5": dhai, dhaai, ढाई, अढ़ाई, இரண்டரை, ரெண்டரை, rendarai
  "3": three, third, teen, tin, तीन, மூன்று, மூணு, மூன்றாம், மூணாம், moonu, moondru
  "3.5": மூன்றரை, மூணரை, moonarai
  "4": four, fourth, char, chaar, चार, நான்கு, நாலு, நான்காம், நாலாம், naalu, naangu
  "4.5": நான்கரை, நாலரை, naalarai
  "5": five, fifth, panch, paanch, पाँच, ஐந்து, அஞ்சு, ஐந்தாம், அஞ்சாம், anju, ainthu
  "6": six, sixth, chhe, chah, che, छह, छः, छे, छै, ஆறு, ஆறாம், aaru
  "7": seven, seventh, saat, सात, ஏழு, ஏழாம், ezhu
  "8": eight, eighth, aath, आठ, எட்டு, எட்டாம், ettu
  "9": nine, ninth, nau, नौ, ஒன்பது, ஒம்பது, ஒன்பதாம், onbadhu
  "10": ten, tenth, das, दस, பத்து, பத்தாம், pathu
  "11": eleven, eleventh, gyarah, ग्यारह, பதினொரு, பதினொன்று, பதினோரு
  "12": twelve, twelfth, barah, बारह, பன்னிரண்டு, பன்னெண்டு
  "13": thirteen, thirteenth, terah, तेरह, பதிமூன்று, பதிமூணு
  "14": fourteen, fourteenth, chaudah, चौदह, பதினான்கு, பதினாலு
  "15": fifteen, fifteenth, pandrah, पंद्रह, पन्द्रह, பதினைந்து, பதினஞ்சு
  "16": sixteen, sixteenth, solah, सोलह, பதினாறு
  "17": seventeen, seventeenth, satrah, सत्रह, பதினேழு
  "18": eighteen, eighteenth, atharah, अठारह, பதினெட்டு
  "19": nineteen, nineteenth, unnis, उन्नीस, பத்தொன்பது
  "20": twenty, twentieth, bees, बीस, இருபது, இருவது, இருபத்து, இருபத்தி, irubadhu
  "21": ikkis, इक्कीस
  "22": bais, बाईस
  "23": teis, तेईस
  "24": chaubis, चौबीस
  "25": pachis, पच्चीस, இருபத்தைந்து, இருபத்தஞ்சு
  "26": chhabbis, छब्बीस
  "27": sattais, सत्ताईस
  "28": atthais, अट्ठाईस, अठाईस
  "29": untis, उनतीस
  "30": thirty, thirtieth, tees, तीस, முப்பது, muppadhu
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
  day: day, din, dino, दिन, நாள், நாட்கள், naal, naalla, naalukku
  week: week, hafta, saptah, हफ्ता, सप्ताह, வாரம், vaaram
  month: month, mahina, महीना, மாதம், மாசம், masam
  year: year, yr, yrs, saal, sal, साल, वर्ष, வயது, வயசு, வருடம், வருஷம், vayasu, vayathu
  gram: gram, gm, ग्राम, கிராம்
  kilogram: kg, kilo, kilogram, किलो, கிலோ
  litre: litre, liter, ltr, लीटर, லிட்டர்
  bag: bag, bori, katta, बोरी, कट्टा, மூட்டை, mootai
  hectare: hectare, ha, hect, hactare, हेक्टेयर, ஹெக்டேர், எக்டர்
  acre: acre, acer, ekad, ekar, killa, kille, एकड़, किल्ला, किला, ஏக்கர், ஏக்கரா, ekkar
  bigha: bigha, beegha, बीघा, பிகா
  guntha: guntha, gunta, गुंठा, குண்டா
  cent: cent, सेंट, சென்ட்
  kanal: kanal, कनाल
  quintal: quintal, kuntal, क्विंटल, कुंतल, कुंटल, குவிண்டால்
  fortnight: fortnight, pakhwada, पखवाड़ा
  biswa: biswa, katha, kattha, कट्ठा, बिस्वा
  marla: marla, marle, मरला
  kuzhi: kuzhi, குழி
  ma: maa, ma, மா, மாவுக்கு
  kani: kaani, kani, காணி
  veli: veli, வேலி
ordinal:
  ordinal: first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth, thirtieth
beside_one:
  quarter: sava, sawa, सवा, paune, pauna, paun, पौने, पौना, पौन
# These can stand between a number and its unit, or beside a bare number.
particle:
  particle: a, an, of, the, more, full, whole, about, only, odd, hi, ही, ko, को, ka, ki, ke, का, की, के, me, mein, में, ku, la, ek do, aur, और
